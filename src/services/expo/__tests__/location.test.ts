import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from 'expo-location';

import { location } from '../location';
import { createPermission } from '../permission';

jest.mock('expo-location');
jest.useFakeTimers();

const POSITION = { coords: { latitude: 52.52, longitude: 13.41, accuracy: 100 } } as LocationObject;

beforeEach(() => jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null));

test('a recent position is used without waiting for a fix', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(POSITION);

  expect(await location.getCoordinates()).toEqual({ latitude: 52.52, longitude: 13.41 });
});

test('location that is switched off resolves to null', async () => {
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCoordinates()).toBeNull();
});

test('a fix that takes 15 seconds resolves to null', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const coordinates = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await coordinates).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedStatus) => {
  const readPermission = async () => response;

  expect(await createPermission(readPermission, readPermission).getStatus()).toBe(expectedStatus);
});
