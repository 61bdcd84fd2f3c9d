import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { Sheet } from '../../../../components/common/overlays/Sheet';
import { colors } from '../../../../constants/theme';
import { countKeepableSets, findInvalidExercise } from '../../../../domain/draft/finish';
import { countCompletedSets } from '../../../../domain/draft/progress';
import { useExerciseName } from '../../../exercises';
import { useDraftSelector } from '../../hooks/useDraft';
import { useOpenExercise } from '../../hooks/useOpenExercise';
import { SaveSheet, type SaveSheetProps } from './SaveSheet';

/** Confirms saving the draft, or says why it cannot be saved yet. */
export function FinishSheet(props: Omit<SaveSheetProps, 'draft'>): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const openExercise = useOpenExercise();
  const draft = useDraftSelector((wholeDraft) => wholeDraft);
  if (!draft) return null;
  const { onClose, onDiscard } = props;

  const invalidExercise = findInvalidExercise(draft);
  if (invalidExercise) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        icon="alert-outline"
        iconColor={colors.orange}
        title={t('workout.finish.invalidTitle')}
        message={t('workout.finish.invalidMessage', {
          name: getExerciseName(invalidExercise.exerciseId),
        })}
        footer={
          <Button
            label={t('workout.finish.invalidAction')}
            onPress={() => {
              onClose();
              openExercise(invalidExercise.key);
            }}
          />
        }
      />
    );
  }

  if (countCompletedSets(draft.exercises) + countKeepableSets(draft) === 0) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        icon="checkbox-marked-outline"
        title={t('workout.finish.emptyTitle')}
        message={t('workout.finish.emptyMessage')}
        footer={
          <>
            <Button label={t('workout.finish.keepGoing')} onPress={onClose} />
            <Button label={t('workout.finish.discard')} variant="danger" onPress={onDiscard} />
          </>
        }
      />
    );
  }

  return <SaveSheet {...props} draft={draft} />;
}
