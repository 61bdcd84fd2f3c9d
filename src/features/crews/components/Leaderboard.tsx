import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CrewDetail } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/ListCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';
import { LeaderboardRow } from './LeaderboardRow';

const PERIODS = ['weeklyLeaderboard', 'allTimeLeaderboard'] as const;
const COLLAPSED_ROW_COUNT = 5;

export function Leaderboard({ crew }: { crew: CrewDetail }): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('weeklyLeaderboard');
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = crew[period].filter(
    (entry, index) => isExpanded || index < COLLAPSED_ROW_COUNT || entry.userId === userId,
  );

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t('crews.leaderboard')} />
        <View role="tablist" style={styles.periods}>
          {PERIODS.map((value) => (
            <Touchable
              key={value}
              role="tab"
              aria-selected={value === period}
              onPress={() => setPeriod(value)}
              style={styles.target}
            >
              <View style={[styles.period, value === period && styles.selectedPeriod]}>
                <AppText
                  variant="captionStrong"
                  color={value === period ? colors.text : colors.textSecondary}
                >
                  {t(`crews.${value}`)}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      <ListCard>
        {entries.map((entry) => (
          <LeaderboardRow key={entry.userId} entry={entry} />
        ))}
        {entries.length < crew[period].length && (
          <Button
            label={t('common.seeAll')}
            variant="ghost"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  periods: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  target: { minHeight: controlSizes.small, justifyContent: 'center' },
  period: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  selectedPeriod: { backgroundColor: colors.control },
});
