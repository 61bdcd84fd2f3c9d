import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewSummary } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { AvatarStack } from '../../../components/common/AvatarStack';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { colors, spacing } from '../../../constants/theme';
import { useCrewTexts } from '../hooks/useCrewTexts';
import { TrainingNowBadge } from './TrainingNowBadge';
import { WeekProgressBar } from './WeekProgressBar';

export function CrewCard({ crew }: { crew: CrewSummary }): ReactElement {
  const navigation = useNavigation();
  const { describeStreak, describeWeek } = useCrewTexts();

  return (
    <Card
      onPress={() => navigation.navigate('Crew', { crewId: crew.id })}
      style={styles.card}
      testID="crew-card"
    >
      <View style={styles.row}>
        <AppText variant="subheading" style={styles.name}>
          {crew.name}
        </AppText>
        <Badge
          icon="fire"
          label={describeStreak(crew)}
          color={crew.streakWeekCount > 0 ? colors.orange : undefined}
        />
      </View>
      <WeekProgressBar members={crew.members} />
      <View style={styles.row}>
        <AppText variant="caption" color={colors.textSecondary} style={styles.name}>
          {describeWeek(crew)}
        </AppText>
        <AvatarStack names={crew.members.map((member) => member.displayName)} maxCount={5} />
      </View>
      <TrainingNowBadge members={crew.members} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
