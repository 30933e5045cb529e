import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { toLocalDateTime } from '@/domain/timeZone';
import type { UserData } from '@/storage/userData';
import { FakeStorage, FakeTokenStore } from '@test/fakes/storage';

import { createSampleUserData, installUser } from '../../dev/sampleUser';
import { type PreviewSettings, SETTINGS_KEY } from '../../dev/standIns/settings';
import { TOKEN_KEY_PREFIX } from '../../dev/standIns/storage';
import { createAccount } from './server';

interface UserOptions {
  dayNumber: number;
  /** Days 1 to `entryCount` have a sample entry. */
  entryCount?: number;
  /** Returns the properties that replace those of the sample data. */
  getOverrides?: (sampleData: UserData) => Partial<UserData>;
}

/** Operates the app in the preview, as a user operates her phone. */
export class AppDriver {
  /** The phone's clock starts at 10:00 UTC of the server's date, far from any midnight. */
  readonly startTime = new Date().setUTCHours(10, 0, 0, 0);
  readonly today = toLocalDateTime(this.startTime, 'Europe/Berlin').date;

  constructor(readonly page: Page) {}

  async launchNewInstall() {
    await this.page.clock.install({ time: this.startTime });
    await this.page.goto('/app.html');
  }

  /** Launches the app with a new server account signed in and a sample diary on the phone. */
  async launchAsUser({ dayNumber, entryCount = 0, getOverrides }: UserOptions) {
    const account = await createAccount(this.page.request);
    const sampleData = createSampleUserData({ today: this.today, dayNumber, entryCount });
    const data = {
      ...sampleData,
      dismissedPrompts: ['studyInvitation'],
      ...getOverrides?.(sampleData),
    };
    const phone = { storage: new FakeStorage(), tokenStore: new FakeTokenStore() };
    await installUser(phone, account.tokens, data);
    const tokenItems = [...phone.tokenStore.values].map(([name, value]) => [
      TOKEN_KEY_PREFIX + name,
      value,
    ]);
    await this.page.addInitScript(
      ({ userId, items }) => {
        if (sessionStorage.getItem(userId) === null) {
          sessionStorage.setItem(userId, 'installed');
          items.forEach(([key, value]) => localStorage.setItem(key, value));
        }
      },
      { userId: account.userId, items: [...phone.storage.values, ...tokenItems] },
    );
    await this.launchNewInstall();
    return { ...account, data };
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Changes settings as the preview's panel does. They survive a restart. */
  async changePreviewSettings(changes: Partial<PreviewSettings>) {
    await this.page.evaluate(
      ({ key, values }) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SETTINGS_KEY, values: changes },
    );
  }

  async setOnline(isOnline: boolean) {
    await this.changePreviewSettings({ connection: isOnline ? 'online' : 'offline' });
  }

  /** Ignores the text of screens that are mounted but hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Clicks `trigger` and returns the content of the file that it downloads. */
  async downloadFile(trigger: Locator) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger.click()]);
    return readFile(await download.path());
  }

  /** Lets the server process the next request to `path`, and drops its response. */
  async loseNextResponse(path: string) {
    await this.page.route(
      `**${path}`,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  /** Goes from Home through the consent sheet to the Unlock button. */
  async unlockPrediction() {
    await this.pressButton(/Ready to unlock/);
    await this.pressButton('Review and unlock');
    await this.page.getByRole('checkbox').click();
    await this.pressButton('Unlock');
  }

  /** Opens the date or time field `label` and confirms `value`, as `yyyy-MM-dd` or `HH:mm`. */
  async pickValue(label: string, value: string) {
    await this.pressButton(new RegExp(`^${label},`));
    const picker = this.page.getByRole('dialog', { name: label });
    await picker.locator('input').fill(value);
    await picker.getByRole('button').last().click();
  }
}
