import { buildProfile } from '../../../test/builders/rows';
import { applyWeeklyTarget, calculateStreakWeekCount, calculateWeekProgress } from '../streak';

const TWO_DAYS = [{ weekStart: '2026-01-05', dayCount: 2 }];
const THREE_DAYS = [{ weekStart: '2026-01-05', dayCount: 3 }];

function onDates(...dates: string[]): { date: string }[] {
  return dates.map((date) => ({ date }));
}

describe('calculateStreakWeekCount', () => {
  const twoWeeks = onDates('2026-01-05', '2026-01-07', '2026-01-12', '2026-01-18');

  test('is 0 without workouts', () => {
    expect(calculateStreakWeekCount([], TWO_DAYS, '2026-01-20')).toBe(0);
  });

  test('an unfinished week does not break it', () => {
    expect(calculateStreakWeekCount(twoWeeks, TWO_DAYS, '2026-01-25')).toBe(2);
  });

  test('a missed week breaks it on the next Monday', () => {
    expect(calculateStreakWeekCount(twoWeeks, TWO_DAYS, '2026-01-26')).toBe(0);
  });

  test('an unfinished week counts as soon as it meets the target', () => {
    const workouts = [...twoWeeks, ...onDates('2026-01-19', '2026-01-20')];

    expect(calculateStreakWeekCount(workouts, TWO_DAYS, '2026-01-20')).toBe(3);
  });

  test('two workouts on one date are one day', () => {
    const workouts = onDates('2026-01-05', '2026-01-05');

    expect(calculateStreakWeekCount(workouts, TWO_DAYS, '2026-01-11')).toBe(0);
  });

  test('continues through ISO week 53', () => {
    const workouts = onDates(
      ...['2026-12-21', '2026-12-27'],
      ...['2026-12-31', '2027-01-03'],
      ...['2027-01-04', '2027-01-05'],
    );

    expect(calculateStreakWeekCount(workouts, TWO_DAYS, '2027-01-06')).toBe(3);
  });

  test('past weeks keep their target after a change of mode', () => {
    const profile = buildProfile('user', { mode: 'consistency', weeklyTargets: TWO_DAYS });
    const { weeklyTargets } = applyWeeklyTarget(profile, '2026-01-20');

    expect(calculateStreakWeekCount(twoWeeks, weeklyTargets, '2026-01-20')).toBe(2);
  });

  test('imported weeks use the earliest target', () => {
    const targets = [
      { weekStart: '2026-01-19', dayCount: 2 },
      { weekStart: '2026-01-26', dayCount: 5 },
    ];

    expect(calculateStreakWeekCount(twoWeeks, targets, '2026-01-20')).toBe(2);
  });
});

describe('applyWeeklyTarget', () => {
  test('a new profile in Consistency mode gets 3 days from this week', () => {
    const profile = buildProfile('user', { mode: 'consistency', weeklyTargets: [] });

    expect(applyWeeklyTarget(profile, '2026-01-08').weeklyTargets).toEqual(THREE_DAYS);
  });

  test('a second change in one week replaces the first', () => {
    const profile = buildProfile('user', { mode: 'sharp', weeklyTargets: THREE_DAYS });

    expect(applyWeeklyTarget(profile, '2026-01-11').weeklyTargets).toEqual(TWO_DAYS);
  });

  test('an unchanged target adds no entry', () => {
    const profile = buildProfile('user', { mode: 'consistency', weeklyTargets: THREE_DAYS });

    expect(applyWeeklyTarget(profile, '2026-03-01').weeklyTargets).toEqual(THREE_DAYS);
  });
});

describe('calculateWeekProgress', () => {
  test('ignores the previous week', () => {
    const workouts = onDates('2026-01-11', '2026-01-12');

    expect(calculateWeekProgress(workouts, THREE_DAYS, '2026-01-13').trainedDayCount).toBe(1);
  });

  test('a trained today is not a remaining day', () => {
    const progress = calculateWeekProgress(onDates('2026-01-09'), THREE_DAYS, '2026-01-09');

    expect(progress.remainingDayCount).toBe(2);
  });

  test.each([
    ['2026-01-09', 'onTrack'],
    ['2026-01-10', 'atRisk'],
    ['2026-01-11', 'outOfReach'],
  ])('with 1 of 3 days done, the week is on %s %s', (today, expectedStatus) => {
    const progress = calculateWeekProgress(onDates('2026-01-05'), THREE_DAYS, today);

    expect(progress.status).toBe(expectedStatus);
  });

  test('the week is met at its target', () => {
    const workouts = onDates('2026-01-05', '2026-01-06');

    expect(calculateWeekProgress(workouts, TWO_DAYS, '2026-01-06').status).toBe('met');
  });
});
