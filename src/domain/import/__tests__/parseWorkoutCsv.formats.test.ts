import { STRONG_HEADER } from '../../../../test/builders/csvFiles';
import { parseWorkoutCsv } from '../parseWorkoutCsv';
import type { ParsedFile } from '../types';

const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
const HEVY_WORKOUT = 'Legs,"21 May 2025, 20:44","21 May 2025, 22:04",Felt good';

function parseLines(...lines: string[]): ParsedFile {
  return parseWorkoutCsv(lines.join('\n'), { fallbackUnit: 'kg' });
}

function buildStrongLine(setOrder: string, reps = '5.0', notes = ''): string {
  return `2025-03-14 18:30:05,Push,1h 17m,Bench Press (Barbell),${setOrder},100.0,${reps},0,0,${notes},,`;
}

describe('Strong', () => {
  test('a workout has its name, start and duration', () => {
    const { format, workouts } = parseLines(STRONG_HEADER, buildStrongLine('1'));

    expect(format).toBe('strong');
    expect(workouts).toMatchObject([
      {
        name: 'Push',
        date: '2025-03-14',
        startedAtMs: new Date(2025, 2, 14, 18, 30, 5).getTime(),
        endedAtMs: new Date(2025, 2, 14, 19, 47, 5).getTime(),
        sets: [{ weightKg: 100, reps: 5 }],
      },
    ]);
  });

  test('only W among the set letters is a warm-up', () => {
    const lines = ['W', '1', 'D', 'F'].map((setOrder) => buildStrongLine(setOrder));

    const sets = parseLines(STRONG_HEADER, ...lines).workouts[0]?.sets;

    expect(sets?.map(({ isWarmup }) => isWarmup)).toEqual([true, false, false, false]);
  });

  test('a translated letter is a warm-up only before the working sets', () => {
    const lines = ['É', '1', 'É'].map((setOrder) => buildStrongLine(setOrder));

    const sets = parseLines(STRONG_HEADER, ...lines).workouts[0]?.sets;

    expect(sets?.map(({ isWarmup }) => isWarmup)).toEqual([true, false, false]);
  });

  test.each(['Rest Timer', 'Ruhezeit', '休憩タイマー'])(
    'a %s row is neither a set nor skipped',
    (label) => {
      const result = parseLines(STRONG_HEADER, buildStrongLine('1'), buildStrongLine(label, '0.0'));

      expect(result).toMatchObject({ workouts: [{ sets: [{ reps: 5 }] }], skippedRows: [] });
    },
  );

  test('a note row becomes the notes of its exercise', () => {
    const noteLine = buildStrongLine('Note', '', 'Pause\\nWide grip');

    const { workouts } = parseLines(STRONG_HEADER, noteLine, buildStrongLine('1'));

    expect(workouts[0]?.exercises[0]?.notes).toBe('Pause\nWide grip');
  });

  test('a unit column can mix kilograms and pounds', () => {
    const result = parseLines(
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps',
      '2025-03-14 18:30:05;Push;Squat;1;100;kg;5',
      '2025-03-14 18:30:05;Push;Squat;2;135;lbs;5',
    );

    expect(result.usesFallbackUnit).toBe(false);
    expect(result.workouts[0]?.sets).toMatchObject([
      { weightKg: 100, enteredUnit: 'kg' },
      { weightKg: 61.23497, enteredUnit: 'lb' },
    ]);
  });

  test('weights without a unit are read in fallbackUnit', () => {
    const result = parseWorkoutCsv(`${STRONG_HEADER}\n${buildStrongLine('1')}`, {
      fallbackUnit: 'lb',
    });

    expect(result).toMatchObject({
      usesFallbackUnit: true,
      workouts: [{ sets: [{ weightKg: 45.359237 }] }],
    });
  });

  test.each([
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,秒,メモ,ワークアウトメモ,RPE',
    'Päivä,Treeni,Kesto,Liike,Sarja,Paino,Toistot,Matka,Sekunnit,Muistiot,Treenimuistiot,RPE',
  ])('the translated header %s is read like the English one', (header) => {
    const line = buildStrongLine('W', '5', 'Easy');

    expect(parseLines(header, line)).toEqual(parseLines(STRONG_HEADER, line));
  });
});

describe('Hevy', () => {
  test('warm-ups, RPE and multi-line notes are kept', () => {
    const { format, workouts } = parseLines(
      HEVY_HEADER,
      `${HEVY_WORKOUT},Squat,,"Belt\nChalk",0,warmup,60,5,,,7.5`,
    );

    expect(format).toBe('hevy');
    expect(workouts).toMatchObject([
      {
        notes: 'Felt good',
        exercises: [{ notes: 'Belt\nChalk', sets: [{ isWarmup: true, rpe: 7.5 }] }],
      },
    ]);
  });

  test('exercises with one superset id form a superset', () => {
    const { workouts } = parseLines(
      HEVY_HEADER,
      `${HEVY_WORKOUT},Squat,,,0,normal,100,5,,,`,
      `${HEVY_WORKOUT},Curl,3,,0,normal,20,10,,,`,
      `${HEVY_WORKOUT},Dip,3,,0,normal,,10,,,`,
    );

    expect(workouts[0]?.exercises.map(({ supersetGroup }) => supersetGroup)).toEqual([null, 0, 0]);
  });

  test('weight_lbs overrides fallbackUnit', () => {
    const header = HEVY_HEADER.replace('weight_kg', 'weight_lbs');

    const { workouts } = parseLines(header, `${HEVY_WORKOUT},Squat,,,0,normal,225,5,,,`);

    expect(workouts[0]?.sets[0]?.weightKg).toBe(102.058283);
  });

  test('workouts are returned oldest first', () => {
    const { workouts } = parseLines(
      HEVY_HEADER,
      `${HEVY_WORKOUT},Squat,,,0,normal,100,5,,,`,
      'Legs,"25 dic 2022, 12:00",,,Squat,,,0,normal,100,5,,,',
    );

    expect(workouts.map(({ date }) => date)).toEqual(['2022-12-25', '2025-05-21']);
  });
});

describe('FitNotes', () => {
  test('the interleaved rows of a day are one workout, grouped by exercise', () => {
    const { format, workouts } = parseLines(
      'Date,Exercise,Category,Weight (kgs),Reps',
      '2025-03-14,Squat,Legs,100.0,5',
      '2025-03-14,Curl,Biceps,20.0,10',
      '2025-03-14,Squat,Legs,100.0,4',
    );

    expect(format).toBe('fitnotes');
    expect(workouts).toMatchObject([
      { exercises: [{ sets: [{ reps: 5 }, { reps: 4 }] }, { sets: [{ reps: 10 }] }] },
    ]);
  });

  test('the second layout has UTC timestamps and decimal commas', () => {
    const { workouts } = parseLines(
      'Name,StartTime,EndTime,BodyWeight,Exercise,Equipment,Reps,Weight,Status,IsWarmup,Categories',
      'Upper,2026-06-01T09:54:00Z,2026-06-01T10:57:00Z,"80,0",Flys,Machine,7,"27,5",Done,true,Chest',
    );

    expect(workouts).toMatchObject([
      {
        startedAtMs: Date.UTC(2026, 5, 1, 9, 54),
        sets: [{ weightKg: 27.5, reps: 7, isWarmup: true }],
      },
    ]);
  });

  test('of two weight columns, the one in fallbackUnit is read', () => {
    const text =
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps\n2025-03-14,Squat,Legs,102.06,225,5';

    const { workouts } = parseWorkoutCsv(text, { fallbackUnit: 'lb' });

    expect(workouts[0]?.sets).toMatchObject([{ weightKg: 102.058283, enteredUnit: 'lb' }]);
  });
});
