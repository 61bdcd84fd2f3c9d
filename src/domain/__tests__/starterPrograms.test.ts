import catalog from '../../../server/ironline/exercises/catalog.json';
import { getStarterExercises, STARTER_PROGRAMS } from '../starterPrograms';

function listCatalogEntries({ routineIds }) {
  return routineIds
    .flatMap(getStarterExercises)
    .map(({ exerciseId }) => catalog.find(({ id }) => id === exerciseId));
}

test.each(STARTER_PROGRAMS)('$id uses only catalog exercises', (program) => {
  expect(listCatalogEntries(program)).not.toContain(undefined);
});

test.each(STARTER_PROGRAMS)('$id trains all five tracked lifts', (program) => {
  const trackedLifts = listCatalogEntries(program).map((exercise) => exercise.trackedLift);

  expect(trackedLifts).toEqual(
    expect.arrayContaining(['bench', 'deadlift', 'squat', 'row', 'overhead_press']),
  );
});
