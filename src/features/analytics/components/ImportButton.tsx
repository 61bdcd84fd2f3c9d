import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('analytics.importHistory')}
      icon="tray-arrow-down"
      variant="ghost"
      size="small"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
