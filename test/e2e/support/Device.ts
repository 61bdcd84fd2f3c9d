import type { Browser, BrowserContextOptions, Page, Route } from '@playwright/test';

import {
  PREVIEW_SETTINGS_KEY,
  SECURE_STORAGE_PREFIX,
  type PreviewSettings,
} from '../../../dev/preview/previewSettings';
import { toLocalDate } from '../../../src/domain/dates';
import { writeAccount } from '../../../src/store/session/storedAccount';
import { FakeSecureStorage } from '../../fakes/FakeSecureStorage';
import type { Account } from './Account';
import { API_URL, PREVIEW_URL } from './addresses';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const DEVICE_EVENT_PREFIX = '[device] ';

export type DeviceOptions = Partial<Omit<PreviewSettings, 'isOffline'>> &
  Pick<BrowserContextOptions, 'locale' | 'timezoneId'> & {
    /** Starts the page's clock at this instant. `page.clock` then controls it. */
    now?: Date;
  };

/** Returns the `localStorage` entries of a phone on which `account` is signed in. */
async function createSessionEntries(account: Account): Promise<{ name: string; value: string }[]> {
  const secureStorage = new FakeSecureStorage();
  await writeAccount(secureStorage, { ...account.session, tokenDate: toLocalDate(Date.now()) });
  return [...secureStorage.items].map(([key, value]) => ({
    name: SECURE_STORAGE_PREFIX + key,
    value,
  }));
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** One simulated phone: a browser context with its own storage. */
export class Device {
  /** The effects that the stand-ins reported, such as `haptics success`. */
  readonly events: string[] = [];
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
    page.on('console', (message) => {
      const text = message.text();
      if (text.startsWith(DEVICE_EVENT_PREFIX))
        this.events.push(text.slice(DEVICE_EVENT_PREFIX.length));
    });
  }

  static async open(browser: Browser, account: Account | null, options: DeviceOptions) {
    const { locale, timezoneId, now, ...settings } = options;
    const localStorage = [
      { name: PREVIEW_SETTINGS_KEY, value: JSON.stringify({ apiUrl: API_URL, ...settings }) },
    ];
    if (account !== null) localStorage.push(...(await createSessionEntries(account)));
    const context = await browser.newContext({
      locale,
      timezoneId,
      storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
    });
    if (now) await context.clock.install({ time: now });

    const device = new Device(await context.newPage());
    const devTools = await context.newCDPSession(device.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await device.page.goto('/');
    return device;
  }

  /**
   * Switches airplane mode. The browser's own offline mode would also block the app's bundle and
   * assets, which a phone has locally.
   */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    if (isOffline) await context.route(`${API_URL}/**`, abortRequest);
    else await context.unroute(`${API_URL}/**`, abortRequest);
    await this.page.evaluate(
      ([key, changes]) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes }),
        );
        window.dispatchEvent(new Event(changes.isOffline ? 'offline' : 'online'));
      },
      [PREVIEW_SETTINGS_KEY, { isOffline }] as const,
    );
  }

  /** Kills the app and starts it again with the same storage. */
  async relaunch(): Promise<void> {
    await this.page.reload();
  }

  /** Runs `openPicker`, and answers the document, photo or video picker that it opens. */
  async pickFile(
    file: string | { name: string; mimeType: string; buffer: Buffer },
    openPicker: () => Promise<void>,
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  async close(): Promise<void> {
    await this.page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }
}
