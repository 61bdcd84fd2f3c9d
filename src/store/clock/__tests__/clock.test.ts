import { createTestStore } from '../../../../test/support/createTestStore';
import { appActivityChanged } from '../../sync/connectionSlice';
import { selectToday } from '../clockSlice';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('today moves on at midnight', async () => {
  const store = createTestStore();
  store.dispatch(appActivityChanged(true));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectToday(store.getState())).toBe('2027-01-11');
});

test('today catches up when the app returns to the foreground', () => {
  const store = createTestStore();
  jest.setSystemTime(new Date(2027, 0, 13, 8, 0));

  store.dispatch(appActivityChanged(true));

  expect(selectToday(store.getState())).toBe('2027-01-13');
});
