import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import type { ExerciseChoice } from '../../../domain/import/types';
import { joinDetails } from '../../../i18n/bidi';
import { useExerciseName } from '../../exercises';
import type { ReviewItem } from '../hooks/useImportDraft';

interface ReviewCardProps {
  item: ReviewItem;
  onPress: () => void;
  onChoose: (choice: ExerciseChoice) => void;
}

export function ReviewCard({ item, onPress, onChoose }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const { source, setCount, suggestedExerciseId, choice } = item;
  const isCustom = choice.exerciseId === null;
  const setCountText = t('common.setCount', { count: setCount });
  const target =
    choice.exerciseId === null
      ? t('import.review.custom', { muscleGroup: t(`terms.muscleGroup.${choice.muscleGroup}`) })
      : getExerciseName(choice.exerciseId);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isCustom ? 'plus' : 'check'}
        iconColor={isCustom ? colors.violet : colors.green}
        title={source.name}
        subtitle={target === source.name ? setCountText : joinDetails([target, setCountText])}
        onPress={onPress}
      />
      {isCustom && suggestedExerciseId !== null && (
        <View style={styles.suggestion}>
          <Chip
            icon="swap-horizontal"
            label={t('import.review.use', { name: getExerciseName(suggestedExerciseId) })}
            onPress={() => onChoose({ ...choice, exerciseId: suggestedExerciseId })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, marginBottom: spacing.sm },
  suggestion: { flexDirection: 'row', paddingBottom: spacing.sm },
});
