import { buildCustomExercise } from '../../../../test/builders/rows';
import { buildExerciseSections, type ExerciseListOptions } from '../sections';

const EXERCISES = [
  buildCustomExercise({ id: 'yoke_squat', muscleGroup: 'legs' }),
  buildCustomExercise({ id: 'old_curl', muscleGroup: 'arms', isArchived: true }),
  buildCustomExercise({ id: 'squat', muscleGroup: 'legs', isCustom: false }),
  buildCustomExercise({ id: 'bench', muscleGroup: 'chest', isCustom: false }),
];

function listIdsBySection(options: Partial<ExerciseListOptions>): Record<string, string[]> {
  const sections = buildExerciseSections(EXERCISES, {
    query: '',
    muscleGroup: 'all',
    recentIds: [],
    getDisplayName: (id) => id,
    languageCode: 'en',
    ...options,
  });
  return Object.fromEntries(
    sections.map(({ kind, exercises }) => [kind, exercises.map(({ id }) => id)]),
  );
}

describe('buildExerciseSections', () => {
  it('separates custom, archived and catalog exercises, each sorted by name', () => {
    expect(listIdsBySection({})).toEqual({
      custom: ['yoke_squat'],
      archived: ['old_curl'],
      catalog: ['bench', 'squat'],
    });
  });

  it('lists recent exercises in their order, without archived ones', () => {
    const { recent } = listIdsBySection({ recentIds: ['squat', 'old_curl', 'bench'] });

    expect(recent).toEqual(['squat', 'bench']);
  });

  it('applies the muscle filter to every section', () => {
    expect(listIdsBySection({ muscleGroup: 'chest', recentIds: ['squat', 'bench'] })).toEqual({
      recent: ['bench'],
      catalog: ['bench'],
    });
  });

  it('ranks recent exercises first in search results', () => {
    expect(listIdsBySection({ query: 'squat', recentIds: ['squat'] })).toEqual({
      results: ['squat', 'yoke_squat'],
    });
  });

  it('has no section when nothing matches', () => {
    expect(listIdsBySection({ query: 'rowing' })).toEqual({});
  });
});
