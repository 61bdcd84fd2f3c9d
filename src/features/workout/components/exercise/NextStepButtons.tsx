import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { spacing } from '../../../../constants/theme';
import {
  findExerciseGroup,
  findNextExercise,
  isExerciseFinished,
} from '../../../../domain/draft/progress';
import { useExerciseName } from '../../../exercises';
import { useDraftKind, useDraftSelector } from '../../hooks/useDraft';
import { useMainButtonVariant } from '../../hooks/useMainButtonVariant';
import { useOpenExercise } from '../../hooks/useOpenExercise';
import { AddExercisePicker } from '../AddExercisePicker';

interface NextStepButtonsProps {
  exerciseKey: number;
  onFinish: () => void;
}

/** Leads to the next exercise or to the end. It stands out when this exercise is finished. */
export function NextStepButtons({ exerciseKey, onFinish }: NextStepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getExerciseName = useExerciseName();
  const openExercise = useOpenExercise();
  const isLive = useDraftKind() === 'activeWorkout';
  const mainVariant = useMainButtonVariant();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isFinished = useDraftSelector((draft) =>
    findExerciseGroup(draft, exerciseKey).every(isExerciseFinished),
  );
  const next = useDraftSelector((draft) => {
    const exercise = findNextExercise(draft, exerciseKey);
    return exercise && { key: exercise.key, exerciseId: exercise.exerciseId };
  });
  const variant = isFinished ? mainVariant : 'secondary';

  if (next) {
    return (
      <Button
        label={t('workout.nextExercise', { name: getExerciseName(next.exerciseId) })}
        variant={variant}
        onPress={() => openExercise(next.key)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label={t('workout.addExercise')}
        variant="secondary"
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      />
      <Button
        label={t(isLive ? 'workout.finish.fullAction' : 'common.done')}
        variant={variant}
        onPress={isLive ? onFinish : navigation.goBack}
        style={styles.button}
      />
      {isPickerVisible && <AddExercisePicker onClose={() => setIsPickerVisible(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
