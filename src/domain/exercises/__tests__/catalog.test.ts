import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../types';
import { CATALOG_EXERCISES } from '../catalog';

describe('CATALOG_EXERCISES', () => {
  it('has at least 150 exercises', () => {
    expect(CATALOG_EXERCISES.length).toBeGreaterThanOrEqual(150);
  });

  it.each(['id', 'name'] as const)('has no duplicate %s', (field) => {
    const values = CATALOG_EXERCISES.map((exercise) => exercise[field]);

    expect(new Set(values).size).toBe(values.length);
  });

  it('uses exactly the known muscle groups', () => {
    const muscleGroups = CATALOG_EXERCISES.map((exercise) => exercise.muscleGroup);

    expect(new Set(muscleGroups)).toEqual(new Set(MUSCLE_GROUPS));
  });

  it('uses exactly the known equipment types', () => {
    const equipmentTypes = CATALOG_EXERCISES.map((exercise) => exercise.equipment);

    expect(new Set(equipmentTypes)).toEqual(new Set(EQUIPMENT_TYPES));
  });

  it('tracks the five barbell lifts, the sumo deadlift and the Pendlay row only', () => {
    const trackedEntries = CATALOG_EXERCISES.filter((exercise) => exercise.trackedLift).map(
      (exercise) => [exercise.id, exercise.trackedLift],
    );

    expect(Object.fromEntries(trackedEntries)).toEqual({
      bench_press: 'bench',
      deadlift: 'deadlift',
      sumo_deadlift: 'deadlift',
      barbell_row: 'row',
      pendlay_row: 'row',
      squat: 'squat',
      overhead_press: 'overhead_press',
    });
  });

  it('assigns the deadlift to the back', () => {
    expect(CATALOG_EXERCISES.find(({ id }) => id === 'deadlift')?.muscleGroup).toBe('back');
  });
});
