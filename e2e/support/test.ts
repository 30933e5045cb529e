import { test as baseTest, expect } from '@playwright/test';

import { type PreviewSettings, SETTINGS_KEY } from '../../dev/standIns/settings';
import { AppDriver } from './appDriver';

/** Messages of the browser and of its renderer, which a phone never shows. */
const PREVIEW_MESSAGES = /Failed to load resource|useNativeDriver/;

export const test = baseTest.extend<{ app: AppDriver } & Pick<PreviewSettings, 'fontScale'>>({
  fontScale: ['1.0', { option: true }],
  storageState: async ({ baseURL, fontScale }, provide) => {
    const settings = { name: SETTINGS_KEY, value: JSON.stringify({ fontScale }) };
    await provide({ cookies: [], origins: [{ origin: baseURL, localStorage: [settings] }] });
  },
  app: async ({ page }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !PREVIEW_MESSAGES.test(message.text())) {
        errorMessages.push(message.text());
      }
    });
    await provide(new AppDriver(page));
    expect(errorMessages, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
