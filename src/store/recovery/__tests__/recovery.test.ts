import { buildRecoveryCheckin } from '../../../../test/builders/recovery';
import { createTestStore, TEST_USER_ID } from '../../../../test/support/createTestStore';
import { selectRecoveryCheckins } from '../../rows/selectors';
import { selectTodayPlan } from '../selectors';
import { saveTodayCheckin } from '../thunks';

const TODAY = '2026-06-17';
const RESTED = { sleepHours: 8, sleepQuality: 5, soreness: 1 };

it("does not apply yesterday's check-in to today", () => {
  const recoveryCheckin = [buildRecoveryCheckin(TEST_USER_ID, '2026-06-16', RESTED)];
  const store = createTestStore({ today: TODAY, rows: { recoveryCheckin } });

  expect(selectTodayPlan(store.getState())).toBeNull();
});

it('chooses the plan from the rounded readiness', async () => {
  const store = createTestStore({ today: TODAY });

  // The unrounded readiness is 70.4.
  await store.dispatch(saveTodayCheckin({ sleepHours: 7.04, sleepQuality: 4, soreness: 1 }));

  expect(selectTodayPlan(store.getState())).toBe('normal');
});

it('replaces an earlier check-in of the same date', async () => {
  const store = createTestStore({ today: TODAY });
  await store.dispatch(saveTodayCheckin(RESTED));

  await store.dispatch(saveTodayCheckin({ ...RESTED, soreness: 5 }));

  expect(selectRecoveryCheckins(store.getState())).toMatchObject([{ readiness: 60 }]);
});
