import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { useStartWorkout } from '../../workout';

export function NoRecords({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { startEmpty } = useStartWorkout();
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('profile.noRecordsTitle')}
      message={t('profile.noRecordsMessage')}
      action={{ label: t('analytics.startWorkout'), onPress: startEmpty }}
      isCompact={isCompact}
    />
  );
}
