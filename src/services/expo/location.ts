import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { MS_PER_MINUTE } from '../../domain/dates';
import type { Coordinates, LocationService } from '../location';
import { createPermission } from './permission';

const MAX_POSITION_AGE_MS = 5 * MS_PER_MINUTE;
const POSITION_TIMEOUT_MS = 15_000;

async function readCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: LocationService = {
  permission: createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  getCoordinates() {
    // expo-location has no timeout, and indoors a fix may never arrive.
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void readCoordinates()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },
};
