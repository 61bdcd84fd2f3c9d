import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CrewSummary } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { HeroCard } from '../../../components/common/HeroCard';
import { Icon } from '../../../components/common/Icon';
import { colors, spacing } from '../../../constants/theme';
import { useLifterName } from '../../feed';
import { useCrewTexts } from '../hooks/useCrewTexts';
import { TrainingNowBadge } from './TrainingNowBadge';
import { WeekProgressBar } from './WeekProgressBar';

const MAX_LISTED_NAMES = 5;

export function StreakCard({ crew }: { crew: CrewSummary }): ReactElement {
  const { t } = useTranslation();
  const getLifterName = useLifterName();
  const { describeStreak, describeWeek } = useCrewTexts();
  const untrainedNames = crew.members
    .filter((member) => !member.hasTrainedThisWeek)
    .map(getLifterName);
  const listedNames = untrainedNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const names = untrainedNames.length > MAX_LISTED_NAMES ? `${listedNames}…` : listedNames;

  return (
    <HeroCard color={colors.orange} style={styles.card}>
      <View style={styles.row}>
        <Icon
          name="fire"
          size={48}
          color={crew.streakWeekCount > 0 ? colors.orange : colors.textSecondary}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{describeStreak(crew)}</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {describeWeek(crew)}
          </AppText>
        </View>
      </View>
      <WeekProgressBar members={crew.members} />
      <AppText variant="caption" color={colors.textSecondary}>
        {names ? t('crews.yetToTrainNames', { names }) : t('crews.everyoneTrained')}
      </AppText>
      <TrainingNowBadge members={crew.members} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
