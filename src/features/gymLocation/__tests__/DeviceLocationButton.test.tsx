import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakePermission } from '../../../../test/fakes/FakePermission';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { DeviceLocationButton } from '../components/DeviceLocationButton';

async function pressUseLocation() {
  const permission = new FakePermission('undetermined');
  const services = createFakeServices({
    location: { permission, getCoordinates: async () => null },
  });
  const requestPermission = jest.spyOn(permission, 'request');
  renderWithProviders(<DeviceLocationButton onLocate={jest.fn()} isSaving={false} />, { services });
  fireEvent.press(await screen.findByText('Use my location'));
  return { requestPermission };
}

test('the reason comes before the system prompt', async () => {
  const { requestPermission } = await pressUseLocation();

  expect(await screen.findByText('Find lifters near your gym')).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a device without a position points to the city search', async () => {
  await pressUseLocation();

  fireEvent.press(await screen.findByText('Continue'));

  expect(await screen.findByText(/Couldn’t get your location/)).toBeOnTheScreen();
});
