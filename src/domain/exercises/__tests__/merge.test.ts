import { buildCustomExercise } from '../../../../test/builders/rows';
import { canMergeInto } from '../merge';

describe('canMergeInto', () => {
  const source = buildCustomExercise();

  it('allows a custom source and a catalog target', () => {
    expect(canMergeInto(source, buildCustomExercise({ isCustom: false }))).toBe(true);
  });

  it('refuses a catalog source', () => {
    expect(canMergeInto(buildCustomExercise({ isCustom: false }), source)).toBe(false);
  });

  it('refuses the source as its own target', () => {
    expect(canMergeInto(source, source)).toBe(false);
  });

  it('refuses an assisted target for an unassisted source', () => {
    expect(canMergeInto(source, buildCustomExercise({ isAssisted: true }))).toBe(false);
  });

  it('refuses a merged target', () => {
    expect(canMergeInto(source, buildCustomExercise({ mergedIntoId: source.id }))).toBe(false);
  });
});
