import { test as base, expect } from '@playwright/test';

import type { Profile } from '../../../src/domain/types';
import type { Entity, RowsByEntity } from '../../../src/store/rows/entities';
import { buildProfile } from '../../builders/rows';
import { Account } from './Account';
import { Device, type DeviceOptions } from './Device';
import { IS_RIGHT_TO_LEFT, LANGUAGE } from './translate';

/** Rows are saved in the order of their keys. A null `profile` leaves onboarding unfinished. */
export type AccountSeed = { profile?: Partial<Profile> | null } & {
  [Name in Exclude<Entity, 'profile'>]?: RowsByEntity[Name][];
};

interface Fixtures {
  /** Opens the app on a new device: signed in to `account`, or signed out for null. */
  openApp(account: Account | null, options?: DeviceOptions): Promise<Device>;
}

export async function createAccount({ profile = {}, ...rows }: AccountSeed = {}): Promise<Account> {
  const account = await Account.signUp();
  if (profile !== null) {
    await account.saveRows('profile', [
      buildProfile(account.userId, { language: LANGUAGE, ...profile }),
    ]);
  }
  for (const [entity, entityRows] of Object.entries(rows)) {
    await account.saveRows(entity as Entity, entityRows);
  }
  return account;
}

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provide) {
    const devices: Device[] = [];
    await provide(async (account, options) => {
      const defaults = { locale: LANGUAGE, isRightToLeft: IS_RIGHT_TO_LEFT };
      const device = await Device.open(browser, account, { ...defaults, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(
      devices.flatMap((device) => device.pageErrors),
      'uncaught page errors',
    ).toEqual([]);
  },
});

export { expect };
export { t } from './translate';
