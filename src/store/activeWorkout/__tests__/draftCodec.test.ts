import { buildDraft, buildDraftExercise, buildDraftSet } from '../../../../test/builders/drafts';
import { createWeight } from '../../../domain/draft/weights';
import { startRestTimer } from '../../../domain/restTimer';
import { deserializeValue, serializeValue } from '../../persistence/storedText';
import { draftCodec } from '../draftCodec';

const POUND_VALUES = { weight: createWeight(227.5, 'lb'), reps: 10 };

function buildFullSet() {
  return buildDraftSet({
    ...POUND_VALUES,
    isCompleted: true,
    rpe: 8.5,
    suggested: POUND_VALUES,
    previous: POUND_VALUES,
  });
}

describe('draft codec', () => {
  it('restores every field', () => {
    const sets = [buildFullSet(), buildDraftSet({ isWarmup: true, invalidText: { reps: '1.5' } })];
    const draft = buildDraft([buildDraftExercise('squat', sets, { notes: 'Belt' })], {
      plan: 'hard',
      restTimer: startRestTimer(90, 1000),
    });

    expect(deserializeValue(draftCodec, serializeValue(draftCodec, draft))).toEqual(draft);
  });

  it('stores 40 completed sets in at most 4,000 bytes', () => {
    const exercises = Array.from({ length: 8 }, () =>
      buildDraftExercise('overhead_press', Array.from({ length: 5 }, buildFullSet)),
    );

    expect(
      Buffer.byteLength(serializeValue(draftCodec, buildDraft(exercises))),
    ).toBeLessThanOrEqual(4000);
  });

  it('rejects a set with a value of the wrong type', () => {
    const text = serializeValue(draftCodec, buildDraft()).replace('[5,100,', '[5,"100",');

    expect(() => deserializeValue(draftCodec, text)).toThrow('stored kg is invalid, got "100"');
  });
});
