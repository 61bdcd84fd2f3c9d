import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/common/forms/SelectField';
import { NeedsConnection } from '../../../components/common/NeedsConnection';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { selectActiveExercises } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { useExerciseName } from '../../exercises';
import { CameraPermissionSheet, UploadStatus, useCameraAccess } from '../../media';
import { FilmingGuide } from '../components/FilmingGuide';
import { VideoSourceButtons } from '../components/VideoSourceButtons';
import { useVideoUpload } from '../hooks/useVideoUpload';

const DEFAULT_EXERCISE = { id: 'squat', trackedLift: 'squat' } as const;

export function NewFormCheckScreen({ route }: ScreenProps<'NewFormCheck'>): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const isOnline = useAppSelector(selectIsOnline);
  const exercises = useAppSelector(selectActiveExercises).flatMap(({ id, trackedLift }) =>
    trackedLift ? { id, trackedLift } : [],
  );
  const [selectedId, setSelectedId] = useState(route.params?.exerciseId);
  const exercise = exercises.find(({ id }) => id === selectedId) ?? DEFAULT_EXERCISE;

  const { upload, pickVideo } = useVideoUpload(exercise.id);
  const cameraAccess = useCameraAccess(() => pickVideo('camera'));
  const chooseFromLibrary = (): void => pickVideo('library');
  const isIdle = upload.state.phase === 'idle';
  const sourceButtons = isOnline && (
    <VideoSourceButtons cameraAccess={cameraAccess} onChooseLibrary={chooseFromLibrary} />
  );

  return (
    <Screen
      header={
        <StackHeader title={isIdle ? t('formCheck.setup.title') : getExerciseName(exercise.id)} />
      }
      footer={isIdle ? sourceButtons : <UploadStatus upload={upload} />}
    >
      {isOnline && isIdle && (
        <SelectField
          label={t('formCheck.setup.exercise')}
          options={exercises.map(({ id }) => ({ value: id, label: getExerciseName(id) }))}
          value={exercise.id}
          onChange={setSelectedId}
        />
      )}
      {isOnline ? <FilmingGuide lift={exercise.trackedLift} /> : <NeedsConnection />}
      <CameraPermissionSheet
        access={cameraAccess}
        reason={t('formCheck.setup.cameraReason')}
        onChooseLibrary={chooseFromLibrary}
      />
    </Screen>
  );
}
