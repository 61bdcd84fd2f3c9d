import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/common/Card';
import { POWER_GROUP_BY_LIFT, type LiftPower } from '../../../../domain/stats/power';
import { joinDetails } from '../../../../i18n/bidi';
import { useAppSelector } from '../../../../store/hooks';
import { selectGroupPower } from '../../../../store/stats/powerSelectors';
import { useExerciseName } from '../../../exercises';
import {
  POWER_COLORS,
  toPowerChartPoints,
  type NamedSeries,
  type PowerChartPoint,
} from '../../chartSeries';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { RangeLineChart } from '../RangeLineChart';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';
import { LiftHeadline } from './LiftHeadline';
import { PowerLegend } from './PowerLegend';

interface PowerCardProps {
  /** The lift that is charted alone, or null for the three power lines. */
  selectedPower: LiftPower | null;
  onShowAll: () => void;
}

export function PowerCard({ selectedPower, onShowAll }: PowerCardProps): ReactElement {
  const { t } = useTranslation();
  const { unit, unitLabel, formatChartWeight, formatSet } = useStatFormatters();
  const getExerciseName = useExerciseName();
  const groupPowers = useAppSelector(selectGroupPower);

  const allSeries = useMemo((): NamedSeries<PowerChartPoint>[] => {
    if (selectedPower === null) {
      return groupPowers.map(({ group, points }) => ({
        key: group,
        name: t(`analytics.power.group.${group}`),
        color: POWER_COLORS[group],
        points: toPowerChartPoints(points, unit),
      }));
    }
    const { lift, points } = selectedPower;
    return [
      {
        key: lift,
        name: t(`terms.trackedLift.${lift}`),
        color: POWER_COLORS[POWER_GROUP_BY_LIFT[lift]],
        points: toPowerChartPoints(points, unit),
        hasArea: true,
      },
    ];
  }, [groupPowers, selectedPower, t, unit]);
  const ranged = useRangedSeries(allSeries, '6m');

  return (
    <Card>
      {selectedPower ? (
        <LiftHeadline power={selectedPower} onClose={onShowAll} />
      ) : (
        <PowerLegend groupPowers={groupPowers} />
      )}
      <RangeLineChart
        ranged={ranged}
        height={210}
        unitLabel={unitLabel}
        formatValue={formatChartWeight}
        describePoint={({ source }) =>
          joinDetails([getExerciseName(source.exerciseId), formatSet(source.set)])
        }
        placeholder={
          <WorkoutsPlaceholder
            message={t(selectedPower ? 'analytics.power.missingLift' : 'analytics.power.missing')}
          />
        }
        testID="power-chart"
      />
    </Card>
  );
}
