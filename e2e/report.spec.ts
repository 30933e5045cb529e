import type { Page } from '@playwright/test';

import { addDays } from '@/domain/localDate';

import type { AppDriver } from './support/appDriver';
import { formatDate } from './support/formatDate';
import { expect, test } from './support/test';

const PDF_SIGNATURE = /^%PDF-/;
const SAMPLE_NOTE = 'Mild cramps in the morning';

/** Returns the counts of each row of the window table on the current screen. */
async function readWindowCounts(page: Page) {
  const rows = page.getByRole('listitem', { name: /^Days \d+/ });
  await rows.first().waitFor();
  const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel));
  return labels.map((label) => label?.replace(/\s/g, ' ').match(/\d+ bleeding.*not recorded/)?.[0]);
}

async function openReport(app: AppDriver) {
  await app.openTab('Diary');
  await app.pressButton('Report');
}

test('gives the opening date before day 90', async ({ app }) => {
  await app.launchAsUser({ dayNumber: 89, entryCount: 89 });

  await openReport(app);

  const openingDate = formatDate(addDays(app.today, 1), 'long');
  await expect(app.getText(new RegExp(`^Your report opens on ${openingDate}$`))).toBeVisible();
  await expect(app.getButton('Share')).toHaveCount(0);
});

test('previews the same counts as the diary', async ({ app, page }) => {
  await app.launchAsUser({ dayNumber: 95, entryCount: 92 });
  await app.openTab('Diary');
  await app.getText('Table').click();
  const diaryCounts = await readWindowCounts(page);

  await app.pressButton('Report');

  await expect(app.getText('Bleeding report')).toBeVisible();
  expect(diaryCounts[0]).toBe('7 bleeding, 8 spotting, 0 not recorded');
  expect(await readWindowCounts(page)).toEqual(diaryCounts);
});

test('shares a report with notes as a PDF attachment, offline too', async ({ app, page }) => {
  await app.launchAsUser({ dayNumber: 95, entryCount: 92 });
  await app.setOnline(false);
  await openReport(app);
  await page.getByRole('switch', { name: 'Include notes' }).click();
  await expect(app.getText(SAMPLE_NOTE)).toHaveCount(4);

  await app.pressButton('Share');

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const attachment = shareSheet.getByRole('link', { name: /^ebba-report-.*\.pdf$/ });
  expect(String(await app.downloadFile(attachment))).toMatch(PDF_SIGNATURE);
  await expect(shareSheet).toContainText('Ebba report, ');
});

test.describe('a saved report', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchAsUser({ dayNumber: 95, entryCount: 92 });
    await openReport(app);
    await app.pressButton('Save');
    await expect(app.getButton('Saved')).toBeDisabled();
    await app.restartApp();
    await openReport(app);
    await app.pressButton(/^Earlier reports/);
    await app.pressButton(/Saved \d+/);
  });

  test('can be stored as a file after a restart', async ({ app }) => {
    expect(String(await app.downloadFile(app.getButton('Save as file')))).toMatch(PDF_SIGNATURE);
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('Delete report');
    await app.pressButton('Delete');

    await expect(app.getText('No saved reports')).toBeVisible();
  });
});
