import { queryDatabase } from './support/server';
import { expect, test } from './support/test';

const PROFILE_NAME = /^(Little or no bleeding|Settling down|Ongoing, irregular bleeding)$/;

test('on day 60 the prediction is locked', async ({ app }) => {
  await app.launchAsUser({ dayNumber: 60, entryCount: 54 });

  await app.pressButton(/Prediction in 30 days/);

  await expect(app.getText('60/90')).toBeVisible();
  await expect(app.getButton(/unlock/i)).toHaveCount(0);
});

test('on day 92 with 85 entries the worker computes a six-month forecast', async ({
  app,
  page,
}) => {
  await app.launchAsUser({ dayNumber: 92, entryCount: 85 });

  await app.unlockPrediction();

  await expect(page.getByRole('heading', { name: PROFILE_NAME })).toBeVisible();
  await expect(app.getText(/^about \d+ days?, likely \d+–\d+$/)).toHaveCount(6);
  await app.pressButton('Back');
  await app.openTab('Diary');
  await app.openTab('Graph');
  await expect(page.getByRole('figure').getByTestId('hatched-bar')).toHaveCount(6);
});

test('the server holds days 1 to 90 and no later day after an unlock', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 120, entryCount: 120 });

  await app.unlockPrediction();

  await expect(page.getByRole('heading', { name: PROFILE_NAME })).toBeVisible();
  expect(
    await queryDatabase('SELECT 1 FROM diary_diaryentry WHERE user_id = $1', [userId]),
  ).toHaveLength(90);
});

test('offline, the unlock needs a connection and queues nothing', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 92, entryCount: 85 });
  await app.setOnline(false);

  await app.unlockPrediction();

  await expect(app.getText('Needs connection')).toBeVisible();
  await app.setOnline(true);
  await app.restartApp();
  await expect(app.getButton(/Ready to unlock/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(
    await queryDatabase('SELECT 1 FROM privacy_consentrecord WHERE user_id = $1', [userId]),
  ).toEqual([]);
});
