import { addDays } from '@/domain/localDate';

import type { AppDriver } from './support/appDriver';
import { PRIVATE_TEXTS, runScenarioWithoutConsent } from './support/scenarioWithoutConsent';
import { queryDatabase, readServerLevels } from './support/server';
import { expect, test } from './support/test';

async function openSharedData(app: AppDriver) {
  await app.openTab('Profile');
  await app.pressButton(/^What you have shared/);
}

async function deleteUserData(app: AppDriver) {
  await app.openTab('Profile');
  await app.pressButton('Delete my data');
  await app.page.getByRole('checkbox').click();
  await app.pressButton('Delete everything');
}

function readDeletionRequests(userId: string) {
  return queryDatabase('SELECT state FROM privacy_deletionrequest WHERE user_id = $1', [userId]);
}

test('a user who consents to nothing sends no private data, and only to the API', async ({
  app,
  context,
  page,
  baseURL,
}) => {
  const requests = [];
  const socketUrls = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  const placementDate = addDays(app.today, -94);

  await runScenarioWithoutConsent(app, placementDate);

  const sentRequests = requests.filter((request) => request.url().startsWith('http'));
  for (const request of sentRequests) {
    const { origin, pathname, searchParams } = new URL(request.url());
    // The file names of videos contain the word "bleeding" and are the same for every user.
    const path = pathname.startsWith('/media/') ? '' : decodeURI(pathname);
    const content = JSON.stringify([
      path,
      [...searchParams],
      Object.values(request.headers()),
      request.postData(),
    ]);
    expect(origin).toBe(baseURL);
    expect(content).not.toMatch(/\b(none|spotting|bleeding|supported_a)\b/i);
    [...PRIVATE_TEXTS, placementDate].forEach((text) => expect(content).not.toContain(text));
  }
  const writeUrls = sentRequests
    .filter((request) => request.method() !== 'GET')
    .map((request) => request.url());
  expect(writeUrls).toEqual(['/codes/check', '/auth/signup'].map((path) => baseURL + path));
  expect(socketUrls).toEqual([]);
});

test('deletion empties the phone, signs out and files an open request', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 34, entryCount: 30 });

  await deleteUserData(app);

  await expect(app.getText('Your account is closed')).toBeVisible();
  await app.restartApp();
  await expect(page.getByLabel('Access code')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
  expect(await readDeletionRequests(userId)).toEqual([{ state: 'open' }]);
});

test('an offline deletion waits across a restart and is then filed', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 34, entryCount: 30 });
  await app.setOnline(false);
  await deleteUserData(app);
  await app.restartApp();
  await expect(app.getText('Your deletion request is waiting')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(userId);

  await app.setOnline(true);

  await expect(app.getText('Your account is closed')).toBeVisible();
  expect(await readDeletionRequests(userId)).toEqual([{ state: 'open' }]);
});

test('a deletion is confirmed although its first response is lost', async ({ app }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 34 });
  await app.loseNextResponse('/deletion');

  await deleteUserData(app);

  await expect(app.getText('Your account is closed')).toBeVisible();
  expect(await readDeletionRequests(userId)).toEqual([{ state: 'open' }]);
});

test('feedback is stored once although its first response is lost', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 34 });
  const text = '\u{1F338}'.repeat(1000);
  await app.loseNextResponse('/feedback');
  await app.openTab('Profile');
  await app.pressButton(/^Feedback/);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('checkbox').click();

  await app.pressButton('Send feedback');

  await expect(app.getText('Your feedback has been sent.')).toBeVisible();
  expect(
    await queryDatabase('SELECT rating, text FROM privacy_feedback WHERE user_id = $1', [userId]),
  ).toEqual([{ rating: 4, text }]);
});

test.describe('after unlocking the prediction', () => {
  async function launchWithPrediction(app: AppDriver) {
    const account = await app.launchAsUser({ dayNumber: 92, entryCount: 85 });
    await app.unlockPrediction();
    await expect(app.getText('Your likely profile')).toBeVisible();
    await app.pressButton('Back');
    await openSharedData(app);
    await expect(app.getText('85 diary days')).toBeVisible();
    return account;
  }

  test('the download holds the shared days', async ({ app }) => {
    const { email } = await launchWithPrediction(app);

    const file = await app.downloadFile(app.getButton('Download my server records'));

    const records = JSON.parse(String(file));
    expect(records).toMatchObject({ email, consents: [{ kind: 'prediction', granted: true }] });
    expect(records.diary_entries).toHaveLength(85);
  });

  test('a withdrawal empties the server and keeps the result on the phone', async ({ app }) => {
    const { userId } = await launchWithPrediction(app);

    await app.pressButton('Withdraw prediction consent');
    await app.pressButton('Withdraw');

    await expect(app.getText(/^Withdrawn on/)).toBeVisible();
    expect(await readServerLevels(userId)).toEqual({});
    await app.restartApp();
    await expect(app.getButton(/Your prediction is ready/)).toBeVisible();
  });
});
