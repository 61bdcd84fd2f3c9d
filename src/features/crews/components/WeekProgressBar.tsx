import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewMemberStatus } from '../../../api/api.generated';
import { colors, radii } from '../../../constants/theme';

/** One segment per member, filled for those who have trained this week. */
export function WeekProgressBar({
  members,
}: {
  members: readonly CrewMemberStatus[];
}): ReactElement {
  const trainedCount = members.filter((member) => member.hasTrainedThisWeek).length;
  return (
    <View aria-hidden style={styles.bar}>
      {members.map(({ userId }, index) => (
        <View key={userId} style={[styles.segment, index < trainedCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
  filled: { backgroundColor: colors.orange },
});
