import { fromDayNumber, toDayNumber } from '../../../../domain/dates';
import { calculateTimeTicks, calculateValueTicks } from '../axes';

function listTimeTicks(firstDate: string, lastDate: string) {
  const { unit, dayNumbers } = calculateTimeTicks(toDayNumber(firstDate), toDayNumber(lastDate), 4);
  return { unit, dates: dayNumbers.map(fromDayNumber) };
}

describe('calculateValueTicks', () => {
  test('encloses the values in round ticks', () => {
    expect(calculateValueTicks([112, 187])).toEqual([100, 120, 140, 160, 180, 200]);
  });

  test('centers identical values', () => {
    expect(calculateValueTicks([100, 100])).toEqual([98, 99, 100, 101, 102]);
  });

  test('has no negative tick when every value is 0', () => {
    expect(calculateValueTicks([0, 0])[0]).toBe(0);
  });
});

describe('calculateTimeTicks', () => {
  test('marks dates in a short range', () => {
    expect(listTimeTicks('2026-01-01', '2026-01-22')).toEqual({
      unit: 'day',
      dates: ['2026-01-01', '2026-01-08', '2026-01-15', '2026-01-22'],
    });
  });

  test('marks one date when the range is a single day', () => {
    expect(listTimeTicks('2026-01-01', '2026-01-01').dates).toEqual(['2026-01-01']);
  });

  test('marks month starts in half a year', () => {
    expect(listTimeTicks('2026-07-10', '2027-01-10')).toEqual({
      unit: 'month',
      dates: ['2026-09-01', '2026-11-01', '2027-01-01'],
    });
  });

  test('marks every third year in ten years', () => {
    expect(listTimeTicks('2017-01-10', '2027-01-10')).toEqual({
      unit: 'year',
      dates: ['2019-01-01', '2022-01-01', '2025-01-01'],
    });
  });
});
