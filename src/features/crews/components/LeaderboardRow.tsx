import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntry } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLifterName } from '../../feed';

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getLifterName = useLifterName();
  const isRanked = entry.heartCount > 0;
  const isLeading = isRanked && entry.rank === 1;

  return (
    <View accessible style={styles.row} testID="leaderboard-row">
      <AppText
        variant="bodyStrong"
        color={isLeading ? colors.yellow : colors.textSecondary}
        isTabular
        style={styles.number}
      >
        {isRanked ? formatNumber(entry.rank) : MISSING_VALUE}
      </AppText>
      <Avatar name={entry.displayName} size={36} />
      <AppText variant="detailStrong" style={styles.name}>
        {getLifterName(entry)}
      </AppText>
      <View style={styles.hearts}>
        <Icon name="heart" size={16} color={colors.red} />
        <AppText
          variant="bodyStrong"
          aria-label={t('social.heart.count', { count: entry.heartCount })}
          isTabular
          style={styles.number}
        >
          {formatNumber(entry.heartCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  number: { minWidth: 20 },
  name: { flex: 1 },
  hearts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
