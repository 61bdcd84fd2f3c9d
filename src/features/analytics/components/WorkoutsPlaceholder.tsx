import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { useStartWorkout } from '../../workout';
import { ImportButton } from './ImportButton';

/** The placeholder of a chart that needs more workouts, with both ways to add them. */
export function WorkoutsPlaceholder({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { startEmpty } = useStartWorkout();
  return (
    <ChartPlaceholder
      message={message}
      action={{ label: t('analytics.startWorkout'), onPress: startEmpty }}
    >
      <ImportButton />
    </ChartPlaceholder>
  );
}
