import { buildCustomExercise } from '../../../../test/builders/rows';
import { CATALOG_EXERCISES } from '../../exercises/catalog';
import type { Exercise } from '../../types';
import { BARBELL_LIFT_NAMES, EXERCISE_ALIASES } from '../exerciseAliases';
import { matchExercises } from '../matchExercises';
import type { ExerciseMatch, SourceExercise, SourceUsage } from '../types';

function buildUsage(name: string, fields: Partial<SourceExercise> = {}): SourceUsage {
  const unknownFields = {
    id: null,
    muscleGroup: null,
    equipment: null,
    trackedLift: null,
    isAssisted: null,
  };
  return { source: { key: name, name, ...unknownFields, ...fields }, setCount: 1 };
}

function matchName(
  name: string,
  fields: Partial<SourceExercise> = {},
  customExercises: Exercise[] = [],
): ExerciseMatch | undefined {
  return matchExercises([buildUsage(name, fields)], customExercises, (id) => id)[0];
}

test('every catalog name matches its own exercise', () => {
  const usages = CATALOG_EXERCISES.map(({ name }) => buildUsage(name));

  const matches = matchExercises(usages, [], (id) => id);

  expect(matches.map(({ exerciseId }) => exerciseId)).toEqual(
    CATALOG_EXERCISES.map(({ id }) => id),
  );
});

test('every alias belongs to a catalog exercise', () => {
  const catalogIds = CATALOG_EXERCISES.map(({ id }) => id);

  expect(catalogIds).toEqual(
    expect.arrayContaining(Object.keys({ ...BARBELL_LIFT_NAMES, ...EXERCISE_ALIASES })),
  );
});

test.each([
  ['Flat Barbell Bench Press', 'bench_press'],
  ['Incline DB Bench Press', 'dumbbell_incline_bench_press'],
  ['pullups', 'pull_up'],
  ['Low Bar Squat (Barbel)', 'squat'],
  ['Chin Up (Weighted)', 'chin_up'],
  ['Press de Banca (Barra)', 'bench_press'],
  ['Développé couché (barre)', 'bench_press'],
  ['Kreuzheben (Langhantel)', 'deadlift'],
  ['Приседания со штангой', 'squat'],
  ['ベンチプレス（バーベル）', 'bench_press'],
  ['Remo Inclinado (Barra)', 'barbell_row'],
  ['Press de Hombros (Barra)', 'overhead_press'],
])('%s is %s', (name, expectedId) => {
  expect(matchName(name)?.exerciseId).toBe(expectedId);
});

test.each([
  'Overhead Squat',
  'Squat (Weighted)',
  'Paused Bench',
  'Deadlift (Smith Machine)',
  'Sentadilla (Máquina)',
  'Peso Muerto Romano (Barra)',
  'Bankdrücken (Multipresse)',
  'Shoulder Press',
  'Row',
])('the variant %s is left for review', (name) => {
  expect(matchName(name)?.exerciseId).toBeNull();
});

test('an equipment column keeps a variant from the tracked lift', () => {
  expect(matchName('Squat', { equipment: 'dumbbell' })?.exerciseId).toBeNull();
});

test('a similar exercise is only suggested', () => {
  expect(matchName('Safety Bar Squat')).toMatchObject({
    exerciseId: null,
    suggestedExerciseId: 'squat',
  });
});

test.each([
  ['Landmine Row', 'back'],
  ['Decline Press (Machine)', 'chest'],
  ['Zottman Curl', 'arms'],
  ['Curl de Piernas de Pie', 'legs'],
  ['Leg Raise Parallel Bars', 'core'],
])('the muscle group suggested for %s is %s', (name, expectedGroup) => {
  expect(matchName(name)?.muscleGroup).toBe(expectedGroup);
});

test("the user's own exercise wins over the catalog", () => {
  const exercise = buildCustomExercise({ name: 'Pullups' });

  expect(matchName('pullups', {}, [exercise])?.exerciseId).toBe(exercise.id);
});

test('a merged exercise matches its target', () => {
  const exercise = buildCustomExercise({ name: 'Safety Bar Squat', mergedIntoId: 'squat' });

  expect(matchName('Safety Bar Squat', {}, [exercise])?.exerciseId).toBe('squat');
});

test('an exported custom exercise with a catalog name stays custom', () => {
  expect(matchName('Squat', { id: 'id-in-another-account' })?.exerciseId).toBeNull();
});
