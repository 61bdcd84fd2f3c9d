import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { Button } from '../../../components/common/Button';
import { useStartWorkout } from '../../workout';

/** The placeholder of a chart that needs more workouts, with both ways to add them. */
export function WorkoutsPlaceholder({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startEmpty } = useStartWorkout();
  return (
    <ChartPlaceholder
      message={message}
      action={{ label: t('analytics.startWorkout'), onPress: startEmpty }}
    >
      <Button
        label={t('analytics.importHistory')}
        icon="tray-arrow-down"
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('Import')}
      />
    </ChartPlaceholder>
  );
}
