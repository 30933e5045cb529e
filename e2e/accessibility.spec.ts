import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { listLayoutViolations } from './support/layoutViolations';
import { visitBackup, visitFirstRun, visitProfile } from './support/scenarios/accountScenarios';
import { visitFailureStates } from './support/scenarios/failureScenario';
import {
  visitDiary,
  visitLearn,
  visitPredictionAndReport,
  visitReminders,
} from './support/scenarios/featureScenarios';
import { ScenarioDriver } from './support/scenarios/scenarioDriver';
import { expect, test } from './support/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 300 };

const SCENARIOS = {
  'the first run': visitFirstRun,
  'the diary': visitDiary,
  'the prediction and the report': visitPredictionAndReport,
  Learn: visitLearn,
  Reminders: visitReminders,
  Profile: visitProfile,
  'export and restore': visitBackup,
  'the failure states': visitFailureStates,
};

const CONFIGURATIONS = {
  'English, light': { locale: 'en-GB', colorScheme: 'light' },
  'German, dark, 320×568': { locale: 'de-DE', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  'German, font scale 2, 320×568': { locale: 'de-DE', fontScale: '2.0', viewport: SMALL_VIEWPORT },
};

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [configurationName, options] of Object.entries(CONFIGURATIONS)) {
  test.describe(configurationName, () => {
    test.use(options);

    for (const [scenarioName, visitScreens] of Object.entries(SCENARIOS)) {
      test(`each screen of ${scenarioName} is accessible`, async ({
        app,
        page,
        locale,
        fontScale,
      }) => {
        async function checkScreen(screenName: string) {
          // A phone has no hover state.
          await page.mouse.move(0, 0);
          expect.soft(await listLayoutViolations(page), screenName).toEqual([]);
          // The font scale changes nothing that axe examines.
          if (fontScale === '1.0') {
            expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
          }
        }

        await visitScreens(new ScenarioDriver(app, locale, checkScreen));
      });
    }
  });
}

test.describe('English, font scale 2, 320×568', () => {
  test.use({ fontScale: '2.0', viewport: SMALL_VIEWPORT });

  test('the preview scales each text up to its maximum multiplier', async ({ app }) => {
    await app.launchAsUser({ dayNumber: 34, entryCount: 31 });

    await expect(app.getText('31 days logged')).toHaveCSS('font-size', '28px');
    await expect(app.getText('Hello, Rosa')).toHaveCSS('font-size', '40px');
    await app.pressButton(/Prediction in/);
    await expect(app.getText('34/90')).toHaveCSS('font-size', '26px');
  });

  test('Home truncates nothing with a nickname of 20 characters', async ({ app, page }) => {
    await app.launchAsUser({
      dayNumber: 34,
      getOverrides: ({ profile }) => ({
        profile: { ...profile, nickname: 'Alexandra Margarethe' },
      }),
    });

    await expect(app.getText('Day 34 of 90')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveText(['None', 'Spotting', 'Bleeding']);
    expect(await listLayoutViolations(page)).toEqual([]);
  });

  test('the consent text scrolls to Unlock', async ({ app, page }) => {
    await app.launchAsUser({ dayNumber: 92, entryCount: 85 });
    await app.pressButton(/Ready to unlock/);
    await app.pressButton('Review and unlock');

    await page.getByRole('heading', { name: 'Unlock your prediction' }).hover();
    await page.mouse.wheel(0, 5000);

    await expect(app.getButton('Unlock')).toBeInViewport({ ratio: 1 });
  });

  test('one tap saves a note while the keyboard is open', async ({ app, page }) => {
    await app.launchAsUser({ dayNumber: 34, entryCount: 34 });
    await app.pressButton('Add a note');
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    await page.getByLabel('Note (optional)').fill('Mild cramps');

    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
    await app.pressButton('Save');

    await expect(app.getButton('Edit note')).toBeVisible();
  });
});
