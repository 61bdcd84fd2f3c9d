import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { ListCard } from '../../../../components/common/ListCard';
import { Sheet } from '../../../../components/common/overlays/Sheet';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import {
  countKeepableSets,
  findForgottenEndMs,
  toWorkoutSession,
  type FinishOptions,
} from '../../../../domain/draft/finish';
import { countCompletedSets, countDraftSets } from '../../../../domain/draft/progress';
import type { WorkoutDraft } from '../../../../domain/draft/types';
import { countSets } from '../../../../domain/sets';
import { useFormatters } from '../../../../i18n/useFormatters';
import { WorkoutStats } from '../recap/WorkoutStats';

export interface SaveSheetProps {
  draft: WorkoutDraft;
  onSave: (options: FinishOptions) => Promise<void>;
  onDiscard: () => void;
  onClose: () => void;
}

/** Previews what will be saved, with the choices about unticked sets and a forgotten workout. */
export function SaveSheet({ draft, onSave, onDiscard, onClose }: SaveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo } = useFormatters();
  const isLive = draft.endedAtMs === null;
  const [openedAtMs] = useState(Date.now);
  // Values typed during a workout can be a plan; in the editor they describe what was done.
  const [keepsTypedSets, setKeepsTypedSets] = useState(
    !isLive || countCompletedSets(draft.exercises) === 0,
  );
  const [endsAtLastSet, setEndsAtLastSet] = useState(true);
  const [isSaving, setIsSaving] = useState(false);

  const keepableCount = countKeepableSets(draft);
  const forgottenEndMs = isLive ? findForgottenEndMs(draft, openedAtMs) : null;
  const endedAtMs = draft.endedAtMs ?? (endsAtLastSet ? forgottenEndMs : null) ?? openedAtMs;
  const options = { endedAtMs, keepsTypedSets };
  const workout = toWorkoutSession(draft, options);

  async function saveWorkout(): Promise<void> {
    setIsSaving(true);
    await onSave(options);
    setIsSaving(false);
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      icon="flag-checkered"
      title={t(isLive ? 'workout.finish.title' : 'workout.finish.editTitle')}
      message={
        countSets(workout) < countDraftSets(draft) ? t('workout.finish.skippedSets') : undefined
      }
      footer={
        <>
          <Button
            label={t('workout.finish.save')}
            isLoading={isSaving}
            isDisabled={workout.exercises.length === 0}
            onPress={saveWorkout}
          />
          <Button
            label={t(isLive ? 'workout.finish.discard' : 'common.cancel')}
            variant="ghost"
            size="medium"
            isDisabled={isSaving}
            onPress={isLive ? onDiscard : onClose}
          />
        </>
      }
    >
      <WorkoutStats workout={workout} />
      {(keepableCount > 0 || forgottenEndMs !== null) && (
        <ListCard>
          {keepableCount > 0 && (
            <SwitchRow
              title={t('workout.finish.keepTyped')}
              subtitle={t('workout.finish.keepTypedHint', { count: keepableCount })}
              isOn={keepsTypedSets}
              onChange={setKeepsTypedSets}
            />
          )}
          {forgottenEndMs !== null && (
            <SwitchRow
              title={t('workout.finish.endAtLastSet')}
              subtitle={t('workout.finish.endAtLastSetHint', {
                timeAgo: formatTimeAgo(forgottenEndMs, openedAtMs),
                time: formatTime(forgottenEndMs),
              })}
              isOn={endsAtLastSet}
              onChange={setEndsAtLastSet}
            />
          )}
        </ListCard>
      )}
    </Sheet>
  );
}
