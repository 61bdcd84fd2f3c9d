import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBodyEntry, buildProfile } from '../../../../test/builders/rows';
import { createTestStore, TEST_USER_ID } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { BodyEntry, WeightUnit } from '../../../domain/types';
import type { RootRoutes } from '../../../navigation/routes';
import { selectBodyEntries } from '../../../store/rows/selectors';
import { BodyEntryFormScreen } from '../screens/BodyEntryFormScreen';
import { BodyLogScreen } from '../screens/BodyLogScreen';

const TODAY = '2026-01-12';
const Stack = createNativeStackNavigator<RootRoutes>();

interface FormOptions {
  entries?: BodyEntry[];
  entryId?: string;
  units?: WeightUnit;
}

/** Opens the form from the Body Log, and returns a function that reads the saved entries. */
function renderForm({ entries = [], entryId, units = 'kg' }: FormOptions = {}): () => BodyEntry[] {
  const rows = { profile: [buildProfile(TEST_USER_ID, { units })], bodyEntry: entries };
  const store = createTestStore({ rows, today: TODAY });
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BodyLog" component={BodyLogScreen} />
      <Stack.Screen
        name="BodyEntryForm"
        component={BodyEntryFormScreen}
        initialParams={{ entryId }}
      />
    </Stack.Navigator>,
    { store },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Weigh in' }));
  return () => selectBodyEntries(store.getState());
}

async function submitField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('a weight in pounds is stored in kilograms', async () => {
  const getEntries = renderForm({ units: 'lb' });

  await submitField('Bodyweight', '180');

  expect(getEntries()).toMatchObject([{ date: TODAY, weightKg: 81.646627, bodyFatPct: null }]);
});

test('a weight under 30 kg is refused with its range', async () => {
  renderForm();

  await submitField('Bodyweight', '29.9');

  expect(screen.getByText('Enter a value from 30 to 300.')).toBeVisible();
});

test('a second weigh-in on a date replaces its weight and keeps its body fat', async () => {
  const getEntries = renderForm({ entries: [buildBodyEntry(TODAY, 80, 15)] });

  await submitField('Bodyweight', '81');

  expect(getEntries()).toMatchObject([{ weightKg: 81, bodyFatPct: 15 }]);
});

test('editing body fat in pounds leaves the stored kilograms unchanged', async () => {
  const entry = buildBodyEntry(TODAY, 80);
  const getEntries = renderForm({ entries: [entry], entryId: entry.id, units: 'lb' });

  await submitField('Body fat (optional)', '15,5');

  expect(getEntries()).toMatchObject([{ weightKg: 80, bodyFatPct: 15.5 }]);
});
