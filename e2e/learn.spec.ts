import type { Page } from '@playwright/test';

import samples from '../dev/sample-accounts.json';
import { API_PORT } from './support/environment';
import { expect, test } from './support/test';

// One test edits the FAQ and another expects it to be unchanged, so they must not overlap.
test.describe.configure({ mode: 'default' });

async function editAnswerInConsole(page: Page, question: string, answer: string) {
  await page.goto(`http://127.0.0.1:${API_PORT}/admin/content/faqitem/`);
  await page.getByLabel('Email').fill(samples.operatorEmail);
  await page.getByLabel('Password').fill(samples.password);
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByRole('link', { name: question }).click();
  await page.getByLabel('Answer:').fill(answer);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('was changed successfully')).toBeVisible();
  await page.close();
}

async function waitUntilStored(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

function getPlaybackTime(page: Page) {
  return page
    .frameLocator('iframe')
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(async ({ app }) => {
  await app.launchAsUser({ dayNumber: 34, entryCount: 31 });
});

test('Home shows the latest published Gem', async ({ app }) => {
  await expect(app.getText('Make the most of your check-up')).toBeVisible();
});

test('an answer edited in the console replaces the cached one', async ({ app, page, context }) => {
  const question = 'How reliable is it?';
  const answer = 'Fewer than 1 in 100 users: <b>very</b> reliable & long-lasting.';
  await waitUntilStored(page, question);

  await editAnswerInConsole(await context.newPage(), question, answer);
  await app.restartApp();
  await app.openTab('Learn');
  await app.pressButton(question);

  await expect(app.getText(answer)).toBeVisible();
});

test('an unchanged FAQ is not downloaded again', async ({ app, page }) => {
  await waitUntilStored(page, 'What is a hormonal coil?');

  const responsePromise = page.waitForResponse(/\/content\/faq/);
  await app.restartApp();

  expect((await responsePromise).status()).toBe(304);
});

test('the FAQ is searchable after an offline restart', async ({ app, page }) => {
  const question = 'Can I use tampons or a menstrual cup?';
  await waitUntilStored(page, question);

  await app.setOnline(false);
  await app.restartApp();
  await app.openTab('Learn');
  await page.getByRole('searchbox').pressSequentially('MENSTRUAL tampon');

  await expect(app.getText('1 answer')).toBeVisible();
  await expect(app.getButton(question)).toBeVisible();
});

test('a video plays', async ({ app, page }) => {
  await app.openTab('Learn');
  await app.openTab('Videos');
  await app.pressButton(/^Play How a hormonal coil works/);

  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(1);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

test('a video that failed to load plays after a retry', async ({ app, page }) => {
  await page.route('**/*.mp4', (route) => route.fulfill({ status: 404 }));
  await app.openTab('Learn');
  await app.openTab('Videos');
  await app.pressButton(/^Play How a hormonal coil works/);
  await expect(app.getText('The video could not be played')).toBeVisible();

  await page.unrouteAll();
  await app.pressButton('Try again');

  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(1);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the search finds an umlaut that is typed as two letters', async ({ app, page }) => {
    await app.openTab('Wissen');
    await page.getByRole('searchbox').fill('faeden');

    await expect(app.getButton(/Fäden/)).toBeVisible();
  });
});
