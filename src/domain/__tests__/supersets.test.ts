import { linkWithNext, normalizeSupersets, removeFromSuperset } from '../supersets';

type Groups = (number | null)[];

const toMembers = (groups: Groups) => groups.map((supersetGroup) => ({ supersetGroup }));
const toGroups = (members: { supersetGroup: number | null }[]) =>
  members.map(({ supersetGroup }) => supersetGroup);

describe('supersets', () => {
  it('links two single exercises', () => {
    expect(toGroups(linkWithNext(toMembers([null, null, null]), 1))).toEqual([null, 0, 0]);
  });

  it('joins two adjacent supersets into one', () => {
    expect(toGroups(linkWithNext(toMembers([0, 0, 1, 1]), 1))).toEqual([0, 0, 0, 0]);
  });

  it('dissolves a pair when one member leaves', () => {
    expect(toGroups(removeFromSuperset(toMembers([0, 0]), 0))).toEqual([null, null]);
  });

  it('dissolves a superset whose members are no longer adjacent', () => {
    expect(toGroups(normalizeSupersets(toMembers([0, null, 0])))).toEqual([null, null, null]);
  });
});
