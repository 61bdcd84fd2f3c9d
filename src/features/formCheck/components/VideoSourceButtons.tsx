import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import type { CameraAccess } from '../../media';

interface VideoSourceButtonsProps {
  cameraAccess: CameraAccess;
  onChooseLibrary: () => void;
}

export function VideoSourceButtons({
  cameraAccess,
  onChooseLibrary,
}: VideoSourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isDenied = cameraAccess.status === 'denied';

  return (
    <>
      {isDenied ? (
        <Card style={styles.deniedCard}>
          <ListRow
            icon="camera-off-outline"
            iconColor={colors.orange}
            title={t('media.cameraDeniedTitle')}
            subtitle={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        </Card>
      ) : (
        <Button
          label={t('formCheck.setup.record')}
          icon="record-circle-outline"
          onPress={cameraAccess.openCamera}
        />
      )}
      <Button
        label={t('media.chooseFromLibrary')}
        icon="image-multiple-outline"
        variant={isDenied ? 'primary' : 'secondary'}
        size={isDenied ? 'large' : 'medium'}
        onPress={onChooseLibrary}
      />
    </>
  );
}

const styles = StyleSheet.create({
  deniedCard: { paddingVertical: 0 },
});
