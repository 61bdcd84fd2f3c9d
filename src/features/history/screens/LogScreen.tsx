import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { LargeHeader } from '../../../components/common/LargeHeader';
import { Screen } from '../../../components/common/Screen';
import { SegmentChips } from '../../../components/common/SegmentChips';
import type { TabRoutes } from '../../../navigation/routes';
import { RoutineList } from '../../routines';
import { SyncIndicator } from '../../sync';
import { useStartWorkout } from '../../workout';
import { HistoryList } from '../components/HistoryList';

const SEGMENTS = ['routines', 'history'] as const;

export function LogScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Log'>): ReactElement {
  const { t } = useTranslation();
  const { logPastWorkout } = useStartWorkout();
  const segment = route.params?.segment ?? 'routines';

  const header = (
    <>
      <LargeHeader
        title={t('common.tabs.log')}
        actions={
          <>
            <SyncIndicator />
            <IconButton
              icon="calendar-plus"
              label={t('history.logPast')}
              onPress={logPastWorkout}
            />
          </>
        }
      />
      <SegmentChips
        options={SEGMENTS.map((value) => ({ value, label: t(`history.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {segment === 'routines' ? <RoutineList /> : <HistoryList />}
    </Screen>
  );
}
