import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { colors } from '../../../../constants/theme';
import { DOTS_LIFTS } from '../../../../domain/stats/dotsHistory';
import { joinDetails } from '../../../../i18n/bidi';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectDotsComponents } from '../../../../store/stats/dotsSelectors';
import { useStartWorkout } from '../../../workout';
import { useStatFormatters } from '../../hooks/useStatFormatters';

const PRESENT_ICON = { icon: 'check', iconColor: colors.violet } as const;
const MISSING_ICON = { icon: 'plus' } as const;

/** The three sets and the weigh-in behind the score. A missing one leads to where it is added. */
export function DotsComponentList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startEmpty } = useStartWorkout();
  const { formatWeight } = useFormatters();
  const { unit, formatSet, formatDay } = useStatFormatters();
  const { bodyEntry, ...pointsByLift } = useAppSelector(selectDotsComponents);
  return (
    <ListCard testID="dots-components">
      {DOTS_LIFTS.map((lift) => {
        const point = pointsByLift[lift];
        const title = t(`terms.trackedLift.${lift}`);
        return point ? (
          <ListRow
            key={lift}
            {...PRESENT_ICON}
            title={title}
            subtitle={joinDetails([formatSet(point.set), formatDay(point.date)])}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: point.exerciseId })}
          />
        ) : (
          <ListRow
            key={lift}
            {...MISSING_ICON}
            title={title}
            subtitle={t('analytics.dots.missingLift')}
            onPress={startEmpty}
          />
        );
      })}
      {bodyEntry ? (
        <ListRow
          {...PRESENT_ICON}
          title={t('body.bodyweight')}
          subtitle={joinDetails([
            formatWeight(bodyEntry.weightKg, unit),
            formatDay(bodyEntry.date),
          ])}
          onPress={() => navigation.navigate('BodyLog')}
        />
      ) : (
        <ListRow
          {...MISSING_ICON}
          title={t('body.bodyweight')}
          subtitle={t('analytics.dots.missingBody')}
          onPress={() => navigation.navigate('BodyEntryForm')}
        />
      )}
    </ListCard>
  );
}
