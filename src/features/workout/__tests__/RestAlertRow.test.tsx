import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeNotifications } from '../../../../test/fakes/FakeNotifications';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { RestAlertRow } from '../components/settings/RestAlertRow';

/** Renders the row with the notification permission granted. Returns `openSystemSettings`. */
async function renderRow(isExactTimingOptIn: boolean): Promise<jest.Mock> {
  const notifications = new FakeNotifications();
  notifications.permission.status = 'granted';
  notifications.isExactTimingOptIn = isExactTimingOptIn;
  const openSystemSettings = jest.fn();
  renderWithProviders(<RestAlertRow />, {
    services: createFakeServices({ notifications, openSystemSettings }),
  });
  await act(async () => {});
  return openSystemSettings;
}

test('the row opens the system settings where exact alarms are opt-in', async () => {
  const openSystemSettings = await renderRow(true);

  fireEvent.press(screen.getByText('Get rest alerts on time'));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the row is hidden where notifications need no further permission', async () => {
  await renderRow(false);

  expect(screen.queryByRole('button')).toBeNull();
});
