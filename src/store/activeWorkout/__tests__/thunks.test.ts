import { buildRecoveryCheckin } from '../../../../test/builders/recovery';
import { buildRoutine, buildSet, buildWorkout } from '../../../../test/builders/rows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import {
  createTestStore,
  TEST_USER_ID,
  type TestRows,
} from '../../../../test/support/createTestStore';
import { toLocalDate } from '../../../domain/dates';
import { createDraftFromWorkout } from '../../../domain/draft/createDraft';
import { countDraftSets } from '../../../domain/draft/progress';
import { removeSet } from '../../../domain/draft/setEdits';
import { addExercises } from '../../../domain/draft/suggestedEdits';
import { createRoutineExercise } from '../../../domain/routines';
import { createDefaultTrainingSettings } from '../../../domain/trainingSettings';
import { selectWorkouts } from '../../rows/selectors';
import { editDraft, logSet } from '../draftThunks';
import { editedWorkoutSlice } from '../editedWorkoutSlice';
import { selectRestTimer } from '../selectors';
import { discardWorkout, finishWorkout, saveEditedWorkout, startWorkout } from '../workoutThunks';

const FINISH_OPTIONS = { endedAtMs: 0, keepsTypedSets: false };
const LAST_WORKOUT = buildWorkout('2026-01-05', { bench_press: [buildSet(100, 5)] });

/** Starts a routine of three bench sets for a lifter who last did 100 kg × 5. */
async function startBench(rows: TestRows = {}) {
  const storage = new FakeStorage();
  const services = createFakeServices({ storage });
  const store = createTestStore({ services, rows: { workout: [LAST_WORKOUT], ...rows } });
  const routine = buildRoutine();
  await store.dispatch(startWorkout({ ...routine, routineId: routine.id }));
  const getDraft = () => store.getState().activeWorkout.draft;
  const setKey = getDraft()!.exercises[0]!.sets[0]!.key;
  return {
    store,
    storage,
    getDraft,
    haptics: services.haptics,
    tickFirstSet: () => store.dispatch(logSet('activeWorkout', setKey)),
    getLastOperation: () => store.getState().queue.entries.at(-1)?.operation,
  };
}

function buildCheckinRows(sleepQuality: number): TestRows {
  const input = { sleepHours: 8, sleepQuality, soreness: 1 };
  return { recoveryCheckin: [buildRecoveryCheckin(TEST_USER_ID, toLocalDate(Date.now()), input)] };
}

describe('startWorkout', () => {
  it('queues the marker of the workout', async () => {
    const { getDraft, getLastOperation } = await startBench();

    expect(getLastOperation()).toMatchObject({ entity: 'activeWorkout', rowId: getDraft()?.id });
  });

  it('applies the plan of the day to the suggested sets', async () => {
    const { getDraft } = await startBench(buildCheckinRows(1));

    expect(getDraft()?.exercises[0]?.sets.map((set) => set.suggested.weight?.kg)).toEqual([80, 80]);
  });

  it('never replaces a workout in progress', async () => {
    const { store, getDraft } = await startBench();

    await store.dispatch(startWorkout({ name: 'Other', routineId: null, exercises: [] }));

    expect(getDraft()?.name).toBe('Push day');
  });
});

describe('logSet', () => {
  const settings = createDefaultTrainingSettings(TEST_USER_ID);

  it('starts the rest that is set for the exercise', async () => {
    const trainingSettings = [{ ...settings, restSecondsByExerciseId: { bench_press: 180 } }];
    const { store, tickFirstSet } = await startBench({ trainingSettings });

    tickFirstSet();

    expect(selectRestTimer(store.getState())?.durationMs).toBe(180_000);
  });

  it('starts no rest when the timer is off', async () => {
    const trainingSettings = [{ ...settings, defaultRestSeconds: 0 }];
    const { store, tickFirstSet } = await startBench({ trainingSettings });

    tickFirstSet();

    expect(selectRestTimer(store.getState())).toBeNull();
  });

  it.each([
    ['playImpact', 'a repeated set', 3],
    ['playSuccess', 'a record', 5],
  ] as const)('calls %s for %s', async (haptic, _description, sleepQuality) => {
    const { haptics, tickFirstSet } = await startBench(buildCheckinRows(sleepQuality));
    const playHaptic = jest.spyOn(haptics, haptic);

    tickFirstSet();

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });
});

describe('editDraft', () => {
  it('removes a set from a workout that started with more than 500', async () => {
    const store = createTestStore();
    const exercises = [{ ...createRoutineExercise('squat'), setCount: 502 }];
    await store.dispatch(startWorkout({ name: '', routineId: null, exercises }));

    store.dispatch(
      editDraft('activeWorkout', (draft) => removeSet(draft, draft.exercises[0]!.sets[0]!.key)),
    );

    expect(countDraftSets(store.getState().activeWorkout.draft!)).toBe(501);
  });

  it('refuses an edit that exceeds 500 sets', async () => {
    const { store } = await startBench();
    const requests = [{ exerciseId: 'squat', setCount: 498 }];

    const isApplied = store.dispatch(
      editDraft('activeWorkout', (draft, sources) => addExercises(draft, requests, sources)),
    );

    expect(isApplied).toBe(false);
  });
});

describe('finishWorkout', () => {
  it('stores the plan that the workout used', async () => {
    const { store, tickFirstSet } = await startBench(buildCheckinRows(5));
    tickFirstSet();

    await store.dispatch(finishWorkout(FINISH_OPTIONS));

    expect(selectWorkouts(store.getState()).at(-1)?.plan).toBe('hard');
  });

  it('keeps the draft when the workout cannot be written', async () => {
    const { store, storage, getDraft, tickFirstSet } = await startBench();
    tickFirstSet();
    storage.shouldFailWrite = () => true;

    await store.dispatch(finishWorkout(FINISH_OPTIONS));

    expect(getDraft()).not.toBeNull();
  });
});

describe('discardWorkout', () => {
  it('queues the deletion of the marker', async () => {
    const { store, getLastOperation } = await startBench();

    await store.dispatch(discardWorkout());

    expect(getLastOperation()).toMatchObject({ entity: 'activeWorkout', row: null });
  });
});

describe('saveEditedWorkout', () => {
  const importedWorkout = { ...LAST_WORKOUT, importId: 'import', importKey: 'key' };

  async function renameImportedWorkout() {
    const context = await startBench({ workout: [importedWorkout] });
    const draft = { ...createDraftFromWorkout(importedWorkout, new Map()), name: 'Renamed' };
    context.store.dispatch(editedWorkoutSlice.actions.draftOpened(draft));
    const base = { baseVersion: 2, baseOperationId: null };
    await context.store.dispatch(saveEditedWorkout(FINISH_OPTIONS, base));
    return context;
  }

  it('keeps the import key of an imported workout', async () => {
    const { store } = await renameImportedWorkout();

    expect(selectWorkouts(store.getState())).toMatchObject([{ name: 'Renamed', importKey: 'key' }]);
  });

  it('leaves the workout in progress alone', async () => {
    const { getDraft } = await renameImportedWorkout();

    expect(getDraft()?.name).toBe('Push day');
  });
});
