import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { buildHistory, createPulledStorage } from '../../dev/benchmarks/history';
import { buildDraft } from '../../test/builders/drafts';
import { buildMeal } from '../../test/builders/food';
import { buildRoutine } from '../../test/builders/rows';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { TEST_USER_ID } from '../../test/support/createTestStore';
import { toLocalDate } from '../domain/dates';
import { startRestTimer } from '../domain/restTimer';
import type { RootRoutes } from '../navigation/routes';
import { signedInScreens } from '../navigation/screens';
import { TabNavigator } from '../navigation/TabNavigator';
import type { Services } from '../services/types';
import { AccountStorage } from '../store/persistence/AccountStorage';
import { writeAccount } from '../store/session/storedAccount';

const TODAY = toLocalDate(Date.now());
const HISTORY = buildHistory(12);
const ROUTINE = buildRoutine();
const DRAFT = buildDraft(undefined, { restTimer: startRestTimer(90, Date.now()) });
const WORKOUT_PARAMS = { workoutId: HISTORY.workout.at(-1)!.id };
const CHART_LAYOUT = { x: 0, y: 0, width: 340, height: 200 };

/** The screens that read from the server show their offline state, because every request fails. */
const PARAMS_BY_ROUTE: Partial<RootRoutes> = {
  Crew: { crewId: 'crew' },
  CrewMembers: { crewId: 'crew' },
  DeleteAccount: { hasPassword: true, linkedProviderNames: [] },
  EditWorkout: WORKOUT_PARAMS,
  ExerciseDetail: { exerciseId: 'bench_press' },
  FormCheck: { formCheckId: 'formCheck' },
  PartnerLinks: { list: 'accepted' },
  PartnerProfile: { userId: 'partner' },
  Photo: { photoId: 'photo' },
  RoutineEditor: { routineId: ROUTINE.id },
  SharedWorkout: WORKOUT_PARAMS,
  WorkoutDetail: WORKOUT_PARAMS,
  WorkoutExercise: { draftKind: 'activeWorkout', exerciseKey: DRAFT.exercises[0]!.key },
  WorkoutSummary: WORKOUT_PARAMS,
};

async function createSignedInServices(): Promise<Services> {
  const rows = { ...HISTORY, routine: [ROUTINE], meal: [buildMeal(TODAY)] };
  const services = createFakeServices({ storage: await createPulledStorage(rows) });
  await new AccountStorage(services.storage, TEST_USER_ID).writeDraft(DRAFT);
  const account = { userId: TEST_USER_ID, email: 'alex@example.com', token: 'token' };
  await writeAccount(services.secureStorage, { ...account, tokenDate: TODAY });
  return services;
}

async function waitForTransitions(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await waitForTransitions();
}

/** Starts the signed-in app, opens the route and gives its charts a width, so that they draw. */
async function openRoute(name: string, params?: object): Promise<void> {
  await renderApp(await createSignedInServices());
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  act(() => navigation.dispatch(CommonActions.navigate(name, params)));
  await waitForTransitions();
  for (const chart of screen.queryAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
  }
}

/** A phone reports such a string as an error, whereas a browser renders it. */
function findStringsOutsideText(element = screen.root, parentType = ''): string[] {
  const hostType = typeof element.type === 'string' ? element.type : parentType;
  return element.children.flatMap((child) => {
    if (typeof child !== 'string') return findStringsOutsideText(child, hostType);
    return hostType === 'Text' ? [] : [child];
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that the ErrorBoundary catches.
  jest.spyOn(console, 'error');
});

afterEach(() => {
  jest.mocked(console.error).mockRestore();
  jest.useRealTimers();
});

test('a signed-out app starts on the sign-in screen', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test.each([
  ['Home', undefined],
  ['Log', 'routines'],
  ['Log', 'history'],
  ['Analytics', 'power'],
  ['Analytics', 'body'],
  ['Analytics', 'volume'],
  ['Analytics', 'dots'],
  ['Analytics', 'muscles'],
  ['Analytics', 'heatmap'],
  ['Social', 'partners'],
  ['Social', 'crews'],
  ['Profile', undefined],
])('the %s tab renders without an error (segment: %s)', async (tabName, segment) => {
  await openRoute('Tabs', { screen: tabName, params: { segment } });

  expect(screen.getByTestId(`tab-${tabName}`)).toBeSelected();
  expect(findStringsOutsideText()).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
});

test.each(Object.entries(signedInScreens))(
  'the %s screen renders without an error',
  async (name, { component }) => {
    await openRoute(name, PARAMS_BY_ROUTE[name as keyof RootRoutes]);

    expect(screen.UNSAFE_queryByType(component)).not.toBeNull();
    expect(findStringsOutsideText()).toEqual([]);
    expect(console.error).not.toHaveBeenCalled();
  },
);
