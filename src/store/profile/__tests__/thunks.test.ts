import { createTestStore } from '../../../../test/support/createTestStore';
import { selectProfile } from '../../rows/selectors';
import { updateProfile } from '../thunks';

test('a new mode changes the weekly target from this week on', async () => {
  const store = createTestStore({ today: '2027-01-10' });

  await store.dispatch(updateProfile({ mode: 'sharp' }));

  expect(selectProfile(store.getState())?.weeklyTargets).toEqual([
    { weekStart: '2024-01-01', dayCount: 3 },
    { weekStart: '2027-01-04', dayCount: 2 },
  ]);
});

test('an update keeps the other answers', async () => {
  const store = createTestStore();

  await store.dispatch(updateProfile({ units: 'lb' }));

  expect(selectProfile(store.getState())).toMatchObject({ units: 'lb', displayName: 'Alex' });
});
