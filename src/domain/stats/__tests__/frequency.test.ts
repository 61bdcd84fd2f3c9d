import {
  calculateWeeklyFrequency,
  countWeeksOnTarget,
  groupTrainingWeeks,
  listTrainingWeeks,
} from '../frequency';

function listWeeks(dates: string[], today: string) {
  return listTrainingWeeks(
    dates.map((date) => ({ date })),
    today,
  );
}

test('counts distinct days per ISO week, empty weeks included', () => {
  expect(
    listWeeks(['2026-01-05', '2026-01-05', '2026-01-11', '2026-01-19'], '2026-01-20'),
  ).toMatchObject([
    { weekStart: '2026-01-05', dayCount: 2 },
    { weekStart: '2026-01-12', dayCount: 0 },
    { weekStart: '2026-01-19', dayCount: 1 },
  ]);
});

test('the frequency is 0 without workouts', () => {
  expect(calculateWeeklyFrequency(listWeeks([], '2026-01-20'))).toBe(0);
});

test('the frequency counts the unfinished week while it is the first', () => {
  expect(calculateWeeklyFrequency(listWeeks(['2026-01-05', '2026-01-06'], '2026-01-07'))).toBe(2);
});

test('the frequency of a short history is the mean of its complete weeks', () => {
  const weeks = listWeeks(['2026-01-05', '2026-01-06', '2026-01-12', '2026-01-19'], '2026-01-20');

  expect(calculateWeeklyFrequency(weeks)).toBe(1.5);
});

test('the frequency ignores the ninth complete week', () => {
  const weeks = listWeeks(['2026-01-11', '2026-01-12', '2026-01-13'], '2026-03-09');

  expect(calculateWeeklyFrequency(weeks)).toBe(0.25);
});

test('grouped weeks have the mean of their days and targets', () => {
  const weeks = listWeeks(['2026-01-05', '2026-01-12', '2026-01-19', '2026-01-20'], '2026-01-20');
  const targets = [
    { weekStart: '2026-01-05', dayCount: 2 },
    { weekStart: '2026-01-19', dayCount: 3 },
  ];

  expect(groupTrainingWeeks(weeks, targets, 2)).toMatchObject([
    { weekStart: '2026-01-05', weekCount: 1, dayCount: 1, targetDayCount: 2 },
    { weekStart: '2026-01-12', weekCount: 2, dayCount: 1.5, targetDayCount: 2.5 },
  ]);
});

test('an unfinished week under its target is not counted as missed', () => {
  const weeks = listWeeks(['2026-01-05', '2026-01-06', '2026-01-12'], '2026-01-19');
  const targets = [{ weekStart: '2026-01-05', dayCount: 2 }];

  expect(countWeeksOnTarget(weeks, targets)).toEqual({ metCount: 1, weekCount: 2 });
});
