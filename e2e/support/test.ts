import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Messages of the browser and of its renderer, which a phone never shows. */
const PREVIEW_MESSAGES = /Failed to load resource|useNativeDriver/;

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !PREVIEW_MESSAGES.test(message.text())) {
        problems.push(message.text());
      }
    });
    await provide(new AppDriver(page));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
