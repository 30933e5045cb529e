import { addDays } from '@/domain/localDate';
import { REMINDER } from '@test/backups';

import { submitSignIn } from './support/accountForms';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

async function openExport(app: AppDriver) {
  await app.openTab('Profile');
  await app.pressButton(/^Export/);
}

function saveExport(app: AppDriver) {
  return app.downloadFile(app.getButton('Save'));
}

async function pickFile(app: AppDriver, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Choose (a|another) file/);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a backup from one install restores on another during onboarding', async ({ app }) => {
  const reminders = [{ ...REMINDER, firstDueDate: addDays(app.today, 30) }];
  const user = await app.launchAsUser({
    dayNumber: 92,
    entryCount: 85,
    getOverrides: () => ({ reminders }),
  });
  await app.unlockPrediction();
  await expect(app.getButton('Create report')).toBeVisible();
  await app.pressButton('Back');
  await openExport(app);
  const backup = await saveExport(app);

  // The preview keeps the whole phone, keychain included, in localStorage.
  await app.page.evaluate(() => localStorage.clear());
  await app.restartApp();
  await app.pressButton('I already have an account');
  await submitSignIn(app, user.email, user.password);
  await app.pressButton(/^Restore a backup/);
  await pickFile(app, backup);
  await expect(app.getText('85 diary entries')).toBeVisible();
  await app.pressButton('Restore backup');
  await app.pressButton('Allow');

  await expect(app.getText('Hello, Rosa')).toBeVisible();
  await app.restartApp();
  await openExport(app);
  expect(JSON.parse(String(await saveExport(app)))).toEqual({
    ...JSON.parse(String(backup)),
    exportedAt: expect.any(String),
  });
});

test('the user chooses the backup for a day that differs', async ({ app }) => {
  await app.launchAsUser({ dayNumber: 3, entryCount: 3 });
  await openExport(app);
  const backup = await saveExport(app);
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.page.getByRole('radio', { name: 'None' }).click();

  await app.openTab('Profile');
  await app.pressButton(/^Restore/);
  await pickFile(app, backup);
  await expect(app.getText('1 day differs')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Use the backup’s version' }).click();
  await app.pressButton('Restore backup');

  await app.openTab('Home');
  await expect(app.page.getByRole('radio', { name: 'Bleeding' })).toBeChecked();
});

test('a truncated backup is explained, and the complete file can follow', async ({ app }) => {
  await app.launchAsUser({ dayNumber: 34, entryCount: 31 });
  await openExport(app);
  const backup = await saveExport(app);
  await app.pressButton('Back');
  await app.pressButton(/^Restore/);

  await pickFile(app, backup.subarray(0, 1000));
  await expect(app.getText(/incomplete or damaged/)).toBeVisible();
  await pickFile(app, backup);

  await expect(app.getText(/already on this phone/)).toBeVisible();
});

test('the diary is saved as a spreadsheet while offline', async ({ app }) => {
  await app.launchAsUser({ dayNumber: 2, entryCount: 2 });
  await app.setOnline(false);
  await openExport(app);

  await app.openTab('Spreadsheet');

  expect(String(await saveExport(app)).split('\r\n')).toEqual([
    '\uFEFFDate,Day,Level,Note',
    `${addDays(app.today, -1)},1,Bleeding,`,
    `${app.today},2,Bleeding,Mild cramps in the morning`,
  ]);
});
