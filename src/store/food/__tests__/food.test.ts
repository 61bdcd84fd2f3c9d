import { buildMeal } from '../../../../test/builders/food';
import { buildBodyEntry, buildWorkout } from '../../../../test/builders/rows';
import { createTestStore, type TestRows } from '../../../../test/support/createTestStore';
import { startWorkout } from '../../activeWorkout/workoutThunks';
import {
  selectAdjustmentRequest,
  selectFoodToday,
  selectFoodWeek,
  selectIsAdjustmentDue,
} from '../selectors';
import { resolveAdjustment, setTrainingPlanned, updateFoodSettings } from '../thunks';

const TODAY = '2026-06-17';

function createStore(rows: TestRows = {}) {
  return createTestStore({
    today: TODAY,
    rows: { bodyEntry: [buildBodyEntry('2026-06-01', 80)], ...rows },
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) }));
afterEach(() => jest.useRealTimers());

describe('a training day', () => {
  it('has a finished workout', () => {
    const store = createStore({ workout: [buildWorkout(TODAY)] });

    expect(selectFoodToday(store.getState()).isTrainingDay).toBe(true);
  });

  it('has an active workout', async () => {
    const store = createStore();

    await store.dispatch(startWorkout({ name: '', routineId: null, exercises: [] }));

    expect(selectFoodToday(store.getState()).isTrainingDay).toBe(true);
  });

  it('is cancelled by switching its plan off', async () => {
    const store = createStore();
    await store.dispatch(setTrainingPlanned(TODAY, true));

    await store.dispatch(setTrainingPlanned(TODAY, false));

    expect(selectFoodToday(store.getState()).isTrainingDay).toBe(false);
  });
});

describe('selectFoodWeek', () => {
  it('runs from Monday to Sunday', () => {
    const days = selectFoodWeek(createStore().getState(), TODAY);

    expect([days[0]?.date, days[6]?.date]).toEqual(['2026-06-15', '2026-06-21']);
  });
});

describe('an adjustment', () => {
  const meal = [buildMeal('2026-06-01'), buildMeal(TODAY)];

  it('is not offered without a body entry', () => {
    expect(selectIsAdjustmentDue(createStore({ meal, bodyEntry: [] }).getState())).toBe(false);
  });

  it('is no longer offered once dismissed', async () => {
    const store = createStore({ meal });

    await store.dispatch(resolveAdjustment(null));

    expect(selectIsAdjustmentDue(store.getState())).toBe(false);
  });

  it('keeps a typed base when dismissed', async () => {
    const store = createStore();
    await store.dispatch(updateFoodSettings({ baseKcal: 2100 }));

    await store.dispatch(resolveAdjustment(null));

    expect(selectFoodToday(store.getState()).targets?.kcal).toBe(2100);
  });

  it('sends the rest-day base on a training day', () => {
    const store = createStore({ workout: [buildWorkout(TODAY)] });

    expect(selectAdjustmentRequest(store.getState())?.baseKcal).toBe(2480);
  });
});
