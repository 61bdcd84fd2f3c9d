import type { Permission } from './permission';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  permission: Permission;
  /** Resolves to null when location is switched off or no fix arrives in time. */
  getCoordinates(): Promise<Coordinates | null>;
}
