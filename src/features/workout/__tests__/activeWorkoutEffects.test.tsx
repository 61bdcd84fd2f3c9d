import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeAppState } from '../../../../test/fakes/FakeConnectivity';
import { FakeNotifications } from '../../../../test/fakes/FakeNotifications';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { startRestTimer } from '../../../domain/restTimer';
import type { PermissionStatus } from '../../../services/permission';
import { draftRestored } from '../../../store/activeWorkout/activeWorkoutSlice';
import { discardWorkout } from '../../../store/activeWorkout/workoutThunks';
import { RestTimerPill } from '../components/rest/RestTimerPill';
import { useActiveWorkoutEffects } from '../hooks/useActiveWorkoutEffects';

const START_MS = Date.parse('2026-06-10T10:00:00Z');

function TimerWithEffects() {
  useActiveWorkoutEffects();
  return <RestTimerPill />;
}

/** Renders a workout in which a rest of 180 s has just started. */
async function renderRest(permissionStatus: PermissionStatus = 'granted') {
  const notifications = new FakeNotifications();
  notifications.permission.status = permissionStatus;
  const appState = new FakeAppState();
  const allowSleep = jest.fn();
  const services = createFakeServices({
    notifications,
    appState,
    keepScreenAwake: () => allowSleep,
  });
  const store = createTestStore({ services });
  const exercises = [buildDraftExercise('squat', [buildSuggestedSet(100, 5)])];
  store.dispatch(
    draftRestored(buildDraft(exercises, { restTimer: startRestTimer(180, START_MS) })),
  );
  renderWithProviders(<TimerWithEffects />, { store, services });
  await act(async () => {});
  return { notifications, appState, allowSleep, store, haptics: services.haptics };
}

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

const advanceSeconds = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

describe('Timer in background', () => {
  /** Moves the clock without running timers, as it does for a suspended process. */
  async function suspendApp(appState: FakeAppState, seconds: number): Promise<void> {
    await act(async () => appState.setActive(false));
    jest.setSystemTime(START_MS + seconds * 1000);
    await act(async () => appState.setActive(true));
  }

  it('shows 60 s left after 120 s of a 180 s rest', async () => {
    const { appState } = await renderRest();

    await suspendApp(appState, 120);

    expect(screen.getByTestId('rest-countdown')).toHaveTextContent('1:00');
  });

  it('has one notification scheduled for the end of the rest', async () => {
    const { appState, notifications } = await renderRest();

    await suspendApp(appState, 120);

    expect(notifications.pending).toMatchObject([{ triggerAtMs: START_MS + 180_000 }]);
  });

  it('cancels the notification when the rest is skipped', async () => {
    const { notifications } = await renderRest();

    await pressButton('Skip rest');

    expect(notifications.pending).toEqual([]);
  });

  it('leaves the notification in place when the rest ends in the background', async () => {
    const { appState, notifications } = await renderRest();
    await act(async () => appState.setActive(false));

    await advanceSeconds(181);

    expect(notifications.pending).toHaveLength(1);
  });
});

describe('the rest timer', () => {
  it('cancels its notification while paused', async () => {
    const { notifications } = await renderRest();

    await pressButton('Pause rest');

    expect(notifications.pending).toEqual([]);
  });

  it('moves its notification by 15 s', async () => {
    const { notifications } = await renderRest();

    await pressButton('Add 15 seconds');

    expect(notifications.pending).toMatchObject([{ triggerAtMs: START_MS + 195_000 }]);
  });

  it('vibrates and disappears when it ends in the foreground', async () => {
    const { haptics } = await renderRest();
    const playSuccess = jest.spyOn(haptics, 'playSuccess');

    await advanceSeconds(180);

    expect(playSuccess).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('rest-countdown')).toBeNull();
  });

  it('schedules the running rest once the user allows alerts and leaves the app', async () => {
    const { appState, notifications } = await renderRest('undetermined');
    await pressButton('Get an alert when rest ends');
    await pressButton('Turn on alerts');

    await act(async () => appState.setActive(false));

    expect(notifications.pending).toHaveLength(1);
  });
});

describe('the screen', () => {
  it('stays awake until the workout ends', async () => {
    const { allowSleep, store } = await renderRest();
    expect(allowSleep).not.toHaveBeenCalled();

    await act(() => store.dispatch(discardWorkout()));

    expect(allowSleep).toHaveBeenCalledTimes(1);
  });
});
