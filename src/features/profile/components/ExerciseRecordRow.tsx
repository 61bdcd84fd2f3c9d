import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PersonalRecord } from '../../../domain/records/workoutRecords';
import { RecordRow } from '../../analytics';
import { useExerciseName } from '../../exercises';

export function ExerciseRecordRow({ record }: { record: PersonalRecord }): ReactElement {
  const navigation = useNavigation();
  const getExerciseName = useExerciseName();
  const { exerciseId } = record;
  return (
    <RecordRow
      record={record}
      title={getExerciseName(exerciseId)}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
    />
  );
}
