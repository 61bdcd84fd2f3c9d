import fc from 'fast-check';

import { buildBodyEntry, buildSet, buildWorkout } from '../../../../test/builders/rows';
import { CATALOG_BY_ID } from '../../../../test/builders/statistics';
import { createTestStore } from '../../../../test/support/createTestStore';
import { addDaysToDate } from '../../../domain/dates';
import { findWorkoutRecords } from '../../../domain/records/workoutRecords';
import { calculateE1rmKg } from '../../../domain/sets';
import { calculateBodyTrend } from '../../../domain/stats/body';
import { calculateDotsOnDate } from '../../../domain/stats/dotsHistory';
import { buildHeatmap } from '../../../domain/stats/heatmap';
import { collectLiftSeries } from '../../../domain/stats/lifts';
import { calculateMuscleScores } from '../../../domain/stats/muscles';
import { listLiftPower } from '../../../domain/stats/power';
import { calculateStreakWeekCount } from '../../../domain/streak';
import type { BodyEntry, WorkoutSession } from '../../../domain/types';
import { todayChanged } from '../../clock/clockSlice';
import { deleteRow, saveRow } from '../../rows/thunks';
import type { RootState } from '../../types';
import { selectWeightTrend } from '../bodySelectors';
import { selectCurrentDots, selectDotsHistory } from '../dotsSelectors';
import { selectLiftPower } from '../powerSelectors';
import { selectCurrentRecords, selectRecordHistory } from '../recordSelectors';
import { selectHeatmap, selectMuscleScores, selectStreakWeekCount } from '../trainingSelectors';

const FIRST_TODAY = '2026-03-01';
const WEEKLY_TARGETS = [{ weekStart: '2024-01-01', dayCount: 3 }];

/** A few ids, so that most saves edit an existing row and most deletions hit one. */
const idArbitrary = fc.nat(7).map((index) => `row-${index}`);
const dateArbitrary = fc
  .oneof(fc.nat(14), fc.nat(120))
  .map((age) => addDaysToDate(FIRST_TODAY, -age));
const setsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(0, 60, 90, 100), fc.integer({ min: 1, max: 15 }), fc.nat(4))
    .map(([weightKg, reps, warmupDraw]) =>
      buildSet(weightKg, reps, { isWarmup: warmupDraw === 0 }),
    ),
  { minLength: 1, maxLength: 3 },
);
const workoutArbitrary = fc
  .tuple(idArbitrary, dateArbitrary, setsArbitrary, setsArbitrary, setsArbitrary)
  .map(([id, date, squat, bench, deadlift]) =>
    buildWorkout(date, { squat, bench_press: bench, deadlift }, { id }),
  );
const bodyEntryArbitrary = fc
  .tuple(idArbitrary, dateArbitrary, fc.integer({ min: 70, max: 90 }))
  .map(([id, date, weightKg]) => ({ ...buildBodyEntry(date, weightKg), id }));
const editArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ workout: workoutArbitrary }) },
  { weight: 2, arbitrary: fc.record({ bodyEntry: bodyEntryArbitrary }) },
  fc.record({ deletedEntity: fc.constantFrom('workout', 'bodyEntry'), rowId: idArbitrary }),
  fc.record({ elapsedDayCount: fc.integer({ min: 1, max: 5 }) }),
);

function sortRows<Row extends { id: string; date: string }>(rowsById: Map<string, Row>): Row[] {
  return [...rowsById.values()].sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
}

function findHighestE1rmKg(workouts: WorkoutSession[], exerciseId: string): number {
  const workingSets = workouts
    .flatMap((workout) => workout.exercises)
    .flatMap((exercise) => (exercise.exerciseId === exerciseId ? exercise.sets : []))
    .filter((set) => !set.isWarmup);
  return Math.max(0, ...workingSets.map((set) => calculateE1rmKg(set) ?? 0));
}

/** Recomputes each record and each DOTS date on its own, without a selector or a shared pass. */
function recomputeStatistics(workouts: WorkoutSession[], bodyEntries: BodyEntry[], today: string) {
  const source = { workouts, bodyEntries, exercisesById: CATALOG_BY_ID, sex: 'm' as const };
  const dates = [...new Set([...workouts, ...bodyEntries].map(({ date }) => date))].sort();
  return {
    recordHistory: workouts.flatMap((workout) => findWorkoutRecords(workouts, workout)),
    squatRecordKg: expect.closeTo(findHighestE1rmKg(workouts, 'squat')),
    currentDots: calculateDotsOnDate(source, today),
    dotsHistory: dates.flatMap((date) => calculateDotsOnDate(source, date) ?? []),
    liftPowers: listLiftPower(collectLiftSeries(workouts, CATALOG_BY_ID)),
    muscleScores: calculateMuscleScores(workouts, CATALOG_BY_ID, today),
    heatmap: buildHeatmap(workouts, today),
    streakWeekCount: calculateStreakWeekCount(workouts, WEEKLY_TARGETS, today),
    weightTrend: calculateBodyTrend(bodyEntries, 'weightKg', today),
  };
}

function selectStatistics(state: RootState) {
  const squatRecord = selectCurrentRecords(state).find(({ exerciseId }) => exerciseId === 'squat');
  return {
    recordHistory: selectRecordHistory(state),
    squatRecordKg: squatRecord?.e1rmKg ?? 0,
    currentDots: selectCurrentDots(state),
    dotsHistory: selectDotsHistory(state),
    liftPowers: selectLiftPower(state),
    muscleScores: selectMuscleScores(state),
    heatmap: selectHeatmap(state),
    streakWeekCount: selectStreakWeekCount(state),
    weightTrend: selectWeightTrend(state),
  };
}

test('memoized statistics equal a full recomputation after every random edit', async () => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 10, maxLength: 25 });
  const property = fc.asyncProperty(editsArbitrary, async (edits) => {
    let today = FIRST_TODAY;
    const store = createTestStore({ today });
    const rows = {
      workout: new Map<string, WorkoutSession>(),
      bodyEntry: new Map<string, BodyEntry>(),
    };

    for (const edit of edits) {
      if ('workout' in edit) {
        rows.workout.set(edit.workout.id, edit.workout);
        await store.dispatch(saveRow('workout', edit.workout));
      } else if ('bodyEntry' in edit) {
        rows.bodyEntry.set(edit.bodyEntry.id, edit.bodyEntry);
        await store.dispatch(saveRow('bodyEntry', edit.bodyEntry));
      } else if ('deletedEntity' in edit) {
        rows[edit.deletedEntity].delete(edit.rowId);
        await store.dispatch(deleteRow(edit.deletedEntity, edit.rowId));
      } else {
        today = addDaysToDate(today, edit.elapsedDayCount);
        store.dispatch(todayChanged(today));
      }

      expect(selectStatistics(store.getState())).toEqual(
        recomputeStatistics(sortRows(rows.workout), sortRows(rows.bodyEntry), today),
      );
    }
  });

  await fc.assert(property, { seed: 20260301, numRuns: 25 });
});
