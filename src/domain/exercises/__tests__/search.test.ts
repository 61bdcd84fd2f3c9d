import { CATALOG_EXERCISES } from '../catalog';
import { isSameName, searchExercises } from '../search';

const TRANSLATED_NAMES: Record<string, string> = {
  bench_press: 'Développé couché',
  front_squat: 'Frontkniebeuge',
  pull_up: '引体向上',
  deadlift: 'Martwy ciąg ze sztangą (łatwy)',
};

function searchIds(query: string): string[] {
  const exercises = searchExercises(CATALOG_EXERCISES, query, (id) => TRANSLATED_NAMES[id] ?? '');
  return exercises.map((exercise) => exercise.id);
}

describe('searchExercises', () => {
  it.each([
    ['ignores case', 'PENDLAY', 'pendlay_row'],
    ['ignores word order', 'deadlift sumo', 'sumo_deadlift'],
    ['ignores accents', 'developpe couche', 'bench_press'],
    ['ignores the stroke of a letter', 'latwy', 'deadlift'],
    ['ignores apostrophes', 'captain’s', 'captains_chair_knee_raise'],
    ['ignores a plural suffix', 'goblet squats', 'goblet_squat'],
    ['matches words typed without their space', 'muscleup', 'muscle_up'],
    ['matches inside a compound word', 'kniebeuge', 'front_squat'],
    ['matches a script without spaces', '向上', 'pull_up'],
    ['expands abbreviations', 'bb rdl', 'romanian_deadlift'],
  ])('%s', (_title, query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('matches the English name of a translated exercise', () => {
    expect(searchIds('bench')[0]).toBe('bench_press');
  });

  it('ranks a match at the start of a word before one inside a word', () => {
    expect(searchIds('ab').slice(0, 3)).toEqual(['hip_abduction', 'ab_wheel', 'cable_chest_press']);
  });

  it('returns every exercise for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(CATALOG_EXERCISES.length);
  });

  it('returns nothing when one word has no match', () => {
    expect(searchIds('bench trampoline')).toEqual([]);
  });
});

describe('isSameName', () => {
  it('ignores case and punctuation', () => {
    expect(isSameName('pull-up', 'Pull Up')).toBe(true);
  });

  it('distinguishes a longer name', () => {
    expect(isSameName('Pull Up', 'Pull Up (Assisted)')).toBe(false);
  });
});
