import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import type { Equipment, Exercise } from '../../../domain/types';
import { useExerciseName } from '../hooks/useExerciseName';

const ICONS_BY_EQUIPMENT: Record<Equipment, IconName> = {
  barbell: 'weight-lifter',
  dumbbell: 'dumbbell',
  machine: 'seat-recline-normal',
  cable: 'vector-line',
  bodyweight: 'human-handsup',
  other: 'kettlebell',
};

type ExerciseRowProps = { exercise: Exercise } & Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'trailing' | 'action' | 'hasChevron'
>;

export function ExerciseRow({ exercise, ...rowProps }: ExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  return (
    <ListRow
      title={getExerciseName(exercise.id)}
      subtitle={t(`terms.muscleGroup.${exercise.muscleGroup}`)}
      value={exercise.isArchived ? t('exercises.section.archived') : undefined}
      icon={ICONS_BY_EQUIPMENT[exercise.equipment]}
      iconColor={exercise.isCustom && !exercise.isArchived ? colors.violet : undefined}
      testID={`exercise-${exercise.id}`}
      {...rowProps}
    />
  );
}
