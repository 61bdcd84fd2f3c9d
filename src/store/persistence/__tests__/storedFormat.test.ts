import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { readAccountData } from '../readAccountData';

// These texts are what phones hold. A change that breaks this test needs a migration.

async function readStoredText(keyName, text) {
  const storage = new FakeStorage();
  await storage.setItem(`user/${keyName}`, text);
  return readAccountData(storage, 'user');
}

test('reads a version 1 workout', async () => {
  const text =
    '1|[[7,["w","Push","2027-01-04",1000,60,"note","r","hard","i","k",[["squat","cue",0,[[5,100],[8,0,3,7.5,20]]]]]]]';

  const { partitions } = await readStoredText('cache/workout/2027-01', text);

  expect(partitions.workout['2027-01'][0].row).toEqual({
    id: 'w',
    name: 'Push',
    date: '2027-01-04',
    startedAtMs: 1000,
    endedAtMs: 1060,
    notes: 'note',
    routineId: 'r',
    plan: 'hard',
    importId: 'i',
    importKey: 'k',
    exercises: [
      {
        exerciseId: 'squat',
        notes: 'cue',
        supersetGroup: 0,
        sets: [
          {
            reps: 5,
            weightKg: 100,
            assistanceKg: 0,
            enteredUnit: 'kg',
            isWarmup: false,
            rpe: null,
          },
          { reps: 8, weightKg: 0, assistanceKg: 20, enteredUnit: 'lb', isWarmup: true, rpe: 7.5 },
        ],
      },
    ],
  });
});

test.each([
  [
    'profile',
    '["u","Alex","m",1994,"advanced","lb","de","sharp",4,[]]',
    {
      id: 'u',
      displayName: 'Alex',
      sex: 'm',
      birthYear: 1994,
      experience: 'advanced',
      units: 'lb',
      language: 'de',
      mode: 'sharp',
      preferredWeeklyDayCount: 4,
      weeklyTargets: [],
    },
  ],
  [
    'trainingSettings',
    '["u",90,{"squat":180},true,{"kg":{"barWeight":20,"plates":[]},"lb":{"barWeight":45,"plates":[]}}]',
    {
      id: 'u',
      defaultRestSeconds: 90,
      restSecondsByExerciseId: { squat: 180 },
      isRpeEnabled: true,
      plateInventories: { kg: { barWeight: 20, plates: [] }, lb: { barWeight: 45, plates: [] } },
    },
  ],
  [
    'foodSettings',
    '["u","gain",2600,"2027-01-04"]',
    { id: 'u', goal: 'gain', baseKcal: 2600, lastAdjustmentDate: '2027-01-04' },
  ],
  [
    'exercise',
    '["e","Yoke","legs","other","squat",false,true,false,"squat"]',
    {
      id: 'e',
      name: 'Yoke',
      muscleGroup: 'legs',
      equipment: 'other',
      trackedLift: 'squat',
      isAssisted: false,
      isCustom: true,
      isArchived: false,
      mergedIntoId: 'squat',
    },
  ],
  ['routine', '["r","Push",2,[]]', { id: 'r', name: 'Push', position: 2, exercises: [] }],
  [
    'bodyEntry',
    '["b","2027-01-04",82.5,16]',
    { id: 'b', date: '2027-01-04', weightKg: 82.5, bodyFatPct: 16 },
  ],
  [
    'recoveryCheckin',
    '["c","2027-01-04",7.5,4,2,65]',
    { id: 'c', date: '2027-01-04', sleepHours: 7.5, sleepQuality: 4, soreness: 2, readiness: 65 },
  ],
  [
    'meal',
    '["m","2027-01-04","Oats",620,42,1000]',
    { id: 'm', date: '2027-01-04', name: 'Oats', kcal: 620, proteinG: 42, loggedAtMs: 1000 },
  ],
  [
    'plannedTrainingDay',
    '["p","2027-01-04",true]',
    { id: 'p', date: '2027-01-04', isPlanned: true },
  ],
])('reads a version 1 %s', async (entity, tuple, expectedRow) => {
  const { partitions } = await readStoredText(`cache/${entity}/all`, `1|[[1,${tuple}]]`);

  expect(partitions[entity].all[0].row).toEqual(expectedRow);
});

test('reads a version 1 queue entry', async () => {
  const { queueEntries } = await readStoredText(
    'queue/3/op',
    '1|[3,"op","workout",7,"earlier",null,"w"]',
  );

  expect(queueEntries).toEqual([
    {
      sequence: 3,
      operation: {
        id: 'op',
        entity: 'workout',
        rowId: 'w',
        row: null,
        baseVersion: 7,
        baseOperationId: 'earlier',
      },
      acknowledgedVersion: null,
      rejection: null,
    },
  ]);
});

test('reads a version 1 checkpoint', async () => {
  const { checkpoint } = await readStoredText(
    'checkpoint',
    '1|[{"epoch":"e","version":9},true,"key"]',
  );

  expect(checkpoint).toEqual({
    cursor: { epoch: 'e', version: 9 },
    hasCompletedPull: true,
    statsUploadKey: 'key',
  });
});

test.each([
  ['another format version', '2|[]'],
  ['truncated JSON', '1|[[7,["w"'],
  [
    'a weight that is not a number',
    '1|[[7,["w","","2027-01-04",1,0,"",null,null,null,null,[["squat","",null,[[5,"x"]]]]]]]',
  ],
])('a key with %s is unreadable', async (_description, text) => {
  const { unreadableKeys } = await readStoredText('cache/workout/2027-01', text);

  expect(unreadableKeys).toEqual(['user/cache/workout/2027-01']);
});
