import type { WorkoutSession } from '../../src/domain/types';
import { buildStrongExport } from '../builders/csvFiles';
import { buildCustomExercise, buildSet, buildWorkout } from '../builders/rows';
import type { Account } from './support/Account';
import { openSettings, pressButton } from './support/accountActions';
import { downloadExportFile } from './support/exportActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { answerUnit, pickCsv, reviewAndImport } from './support/importActions';
import { openLog } from './support/logActions';

async function waitForWorkouts(account: Account, workoutCount: number): Promise<WorkoutSession[]> {
  await expect
    .poll(async () => (await account.fetchRows('workout')).length, { timeout: 60_000 })
    .toBe(workoutCount);
  return account.fetchRows('workout');
}

test('an offline import survives a relaunch and uploads on reconnection', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  await openSettings(device.page, 'Import');
  await device.setOffline(true);

  await pickCsv(device, buildStrongExport(250));
  await answerUnit(device.page, 'kg');
  await reviewAndImport(device.page, 250);
  await device.relaunch();
  await device.setOffline(false);

  expect(await waitForWorkouts(account, 250)).toHaveLength(250);
});

test('Wrong unit: a file imported as kg, undone and imported as lb is on both devices once', async ({
  openApp,
}) => {
  const account = await createAccount();
  const device = await openApp(account);
  const text = buildStrongExport(3);
  await openSettings(device.page, 'Import');
  await pickCsv(device, text);
  await answerUnit(device.page, 'kg');
  await reviewAndImport(device.page, 3);
  await waitForWorkouts(account, 3);
  const secondDevice = await openApp(account);
  await openLog(secondDevice.page, 'history');
  const secondDeviceCards = secondDevice.page.getByTestId('workout-card');
  await expect(secondDeviceCards).toHaveText([/7,050\skg/, /7,050\skg/, /6,800\skg/]);

  await pressButton(device.page, t('import.undo.action'));
  await device.page.getByTestId('confirm-button').click();
  await pickCsv(device, text);
  await answerUnit(device.page, 'lb');
  await pressButton(device.page, t('import.preview.import', { count: 3 }));

  const listUnits = async () =>
    (await account.fetchRows('workout')).map(({ exercises }) => exercises[0]?.sets[0]?.enteredUnit);
  await expect.poll(listUnits).toEqual(['lb', 'lb', 'lb']);
  await device.relaunch();
  await secondDevice.relaunch();
  for (const { page } of [device, secondDevice]) {
    await openLog(page, 'history');
    await expect(page.getByTestId('workout-card')).toHaveText([
      /3,198\skg/,
      /3,198\skg/,
      /3,084\skg/,
    ]);
  }
});

test('a suggestion that the user accepts replaces the custom exercise', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  await openSettings(device.page, 'Import');
  await pickCsv(device, 'Date,Exercise,Weight (kg),Reps\n2025-03-14,Safety Bar Squat,100,5\n');

  await pressButton(device.page, t('import.preview.review'));
  await pressButton(device.page, t('import.review.use', { name: 'Squat (Barbell)' }));
  await pressButton(device.page, t('import.preview.import', { count: 1 }));

  expect(await waitForWorkouts(account, 1)).toMatchObject([
    { exercises: [{ exerciseId: 'squat' }] },
  ]);
});

test('an unrecognized name can be matched to any exercise', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  await openSettings(device.page, 'Import');
  await pickCsv(device, 'Date,Exercise,Weight (kg),Reps\n2025-03-14,Wheel of Pain,0,10\n');

  await pressButton(device.page, t('import.preview.review'));
  await device.page.getByText('Wheel of Pain').click();
  await pressButton(device.page, t('import.review.chooseExercise'));
  await device.page.getByText('Ab Wheel', { exact: true }).click();
  await pressButton(device.page, t('import.preview.import', { count: 1 }));

  expect(await waitForWorkouts(account, 1)).toMatchObject([
    { exercises: [{ exerciseId: 'ab_wheel' }] },
  ]);
});

test('Round trip and Formula text: an export imports into a new account without loss', async ({
  openApp,
}) => {
  const exercise = buildCustomExercise({ name: '=1+1', trackedLift: 'row' });
  const poundSet = buildSet(61.23497, 5, { enteredUnit: 'lb', isWarmup: true, rpe: 7.5 });
  const workout = buildWorkout(
    '2025-03-14',
    {},
    {
      name: '-Pull, "heavy"',
      notes: "'Twas\nfine \\n 💪",
      plan: 'deload',
      startedAtMs: Date.parse('2025-03-15T05:30:12.345Z'),
      endedAtMs: Date.parse('2025-03-15T06:30:00Z'),
      exercises: [
        { exerciseId: 'bench_press', notes: '', supersetGroup: null, sets: [buildSet(102.5, 5)] },
        { exerciseId: exercise.id, notes: '+grip', supersetGroup: 0, sets: [poundSet] },
        {
          exerciseId: 'assisted_pull_up',
          notes: '',
          supersetGroup: 0,
          sets: [buildSet(0, 8, { assistanceKg: 20 })],
        },
        { exerciseId: 'bench_press', notes: '', supersetGroup: null, sets: [buildSet(80, 10)] },
      ],
    },
  );
  const oldDevice = await openApp(
    await createAccount({ exercise: [exercise], workout: [workout] }),
  );
  const text = await downloadExportFile(oldDevice.page, 'workouts.csv');
  expect(text).toContain(",'=1+1,");

  const newAccount = await createAccount();
  const newDevice = await openApp(newAccount);
  await openSettings(newDevice.page, 'Import');
  await pickCsv(newDevice, text);
  await reviewAndImport(newDevice.page, 1);

  const [importedWorkout] = await waitForWorkouts(newAccount, 1);
  const [importedExercise] = await newAccount.fetchRows('exercise');
  expect(importedExercise).toEqual({ ...exercise, id: importedWorkout?.exercises[1]?.exerciseId });
  expect(importedWorkout).toMatchObject({
    ...workout,
    id: expect.any(String),
    importId: expect.any(String),
    importKey: '2025-03-15T05:30Z',
    exercises: workout.exercises.map((entry) =>
      entry.exerciseId === exercise.id ? { ...entry, exerciseId: importedExercise?.id } : entry,
    ),
  });
});
