import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CrewMemberStatus } from '../../../api/api.generated';
import { Badge } from '../../../components/common/Badge';
import { colors } from '../../../constants/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';

/** Names the other members who are in a workout. Nothing while there are none. */
export function TrainingNowBadge({
  members,
}: {
  members: readonly CrewMemberStatus[];
}): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const trainingMembers = members.filter(
    (member) => member.isTrainingNow && member.userId !== userId,
  );
  if (trainingMembers.length === 0) return null;

  // `members` can span crews, and then lists a member of two crews twice.
  const namesById = new Map(trainingMembers.map((member) => [member.userId, member.displayName]));
  const label = t('crews.trainingNowNames', { names: [...namesById.values()].join(', ') });
  return <Badge icon="dumbbell" label={label} color={colors.green} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
