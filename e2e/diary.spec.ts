import { addDays, getMonthKey } from '@/domain/localDate';

import { formatDate } from './support/formatDate';
import { queryDatabase } from './support/server';
import { expect, test } from './support/test';

test('a quick log appears in the calendar and in the first window of the table', async ({
  app,
  page,
}) => {
  await app.launchAsUser({ dayNumber: 10 });

  await page.getByRole('radio', { name: 'Spotting' }).click();

  await app.openTab('Diary');
  await expect(app.getButton(`${formatDate(app.today, 'full')}, spotting`)).toBeVisible();
  await app.openTab('Table');
  await expect(
    page.getByRole('listitem', { name: 'Days 1–30: 0 bleeding, 1 spotting' }),
  ).toBeVisible();
});

test('tomorrow cannot be edited', async ({ app, page }) => {
  await app.launchAsUser({ dayNumber: 60 });
  const firstOfMonth = `${getMonthKey(app.today)}-01`;
  await page.clock.setSystemTime(`${firstOfMonth}T10:00Z`);
  await app.restartApp();

  await app.openTab('Diary');

  await expect(app.getButton(formatDate(addDays(firstOfMonth, 1), 'full'))).toBeDisabled();
});

test('an entry made offline survives a restart with its note', async ({ app, page }) => {
  await app.launchAsUser({ dayNumber: 10 });
  await app.setOnline(false);
  await page.getByRole('radio', { name: 'Bleeding' }).click();
  await app.pressButton('Add a note');
  await page.getByLabel('Note (optional)').fill('Cramps after lunch');
  await app.pressButton('Save');
  await expect(app.getText('Entry saved')).toBeVisible();

  await app.restartApp();

  await app.pressButton('Edit note');
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Cramps after lunch');
});

test('30 days logged without a consent leave no diary row on the server', async ({ app, page }) => {
  const { userId } = await app.launchAsUser({ dayNumber: 31 });

  await app.pressButton(/30 days not recorded/);
  for (const runIndex of [0, 1, 2]) {
    await page
      .getByRole('radiogroup', { name: 'Same for all' })
      .nth(runIndex)
      .getByRole('radio', { name: 'Spotting' })
      .click();
  }
  await app.pressButton('Done');
  await app.restartApp();
  await expect(app.getText('30 days logged')).toBeVisible();
  await page.waitForLoadState('networkidle');

  expect(
    await queryDatabase('SELECT 1 FROM diary_diaryentry WHERE user_id = $1', [userId]),
  ).toEqual([]);
});
