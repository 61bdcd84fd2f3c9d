import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPartnerSettingsQuery } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import { QueryContent } from '../../remoteData';
import { GymLocationPicker } from '../components/GymLocationPicker';

export function GymLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useGetPartnerSettingsQuery();
  return (
    <Screen header={<StackHeader title={t('gymLocation.title')} />}>
      <AppText variant="detail" color={colors.textSecondary}>
        {t('gymLocation.privacy')}
      </AppText>
      <QueryContent query={settingsQuery} skeletonHeights={[48, 56]} isInline>
        {() => <GymLocationPicker />}
      </QueryContent>
    </Screen>
  );
}
