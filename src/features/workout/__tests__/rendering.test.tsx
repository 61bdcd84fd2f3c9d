import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import {
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { startRestTimer } from '../../../domain/restTimer';
import { draftRestored } from '../../../store/activeWorkout/activeWorkoutSlice';
import { ActiveWorkoutBar } from '../components/ActiveWorkoutBar';
import { ExerciseLogger } from '../components/exercise/ExerciseLogger';
import { ActiveWorkoutScreen } from '../screens/ActiveWorkoutScreen';

type HostElement = ReturnType<typeof screen.getByTestId>;

/** Mounts what the stack holds during a 40-set workout: the bar, the overview and a superset. */
async function renderLongWorkout(): Promise<void> {
  const exercises = ['squat', 'bench_press', 'deadlift', 'barbell_row'].map((exerciseId) => {
    const sets = Array.from({ length: 10 }, () => buildSuggestedSet(100, 5));
    return buildDraftExercise(exerciseId, sets, { supersetGroup: 0 });
  });
  const restTimer = startRestTimer(120, Date.now());
  const store = createTestStore();
  store.dispatch(draftRestored(buildDraft(exercises, { startedAtMs: Date.now(), restTimer })));
  renderWithProviders(
    <View>
      <ActiveWorkoutBar />
      <ActiveWorkoutScreen />
      <ExerciseLogger exerciseKey={exercises[0]!.key} />
    </View>,
    { store },
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Returns the host elements that `action` renders again: React gives those new props. */
async function listRenderedElements(action: () => unknown): Promise<HostElement[]> {
  const listElements = (): HostElement[] =>
    screen.root.findAll((node: HostElement) => typeof node.type === 'string');
  const propsBefore = new Set(listElements().map((element) => element.props));
  await act(async () => void (await action()));
  return listElements().filter((element) => !propsBefore.has(element.props));
}

describe('rendering a 40-set workout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('renders only the row of the set that is typed into', async () => {
    await renderLongWorkout();
    const row = screen.getAllByTestId('set-row')[21]!;
    const input = within(row).getByLabelText('Set 2, weight');
    fireEvent(input, 'focus');

    const elements = await listRenderedElements(() => fireEvent.changeText(input, '102.5'));

    const rowElements = row.findAll(() => true);
    expect(screen.getAllByTestId('set-row')).toHaveLength(40);
    expect(elements.includes(input)).toBe(true);
    expect(elements.filter((element) => !rowElements.includes(element)).length).toBe(0);
  });

  it('renders only the timer texts on a tick', async () => {
    await renderLongWorkout();

    const elements = await listRenderedElements(() => jest.advanceTimersByTimeAsync(1000));

    expect(new Set(elements.map((element) => element.props.role))).toEqual(new Set(['timer']));
  });
});
