import { addDays, DAY_MS } from '@/domain/localDate';

import type { AppDriver } from './support/appDriver';
import { queryDatabase, readServerLevels } from './support/server';
import { expect, test } from './support/test';

function launchInvitedUser(app: AppDriver, dayNumber: number) {
  return app.launchAsUser({
    dayNumber,
    entryCount: 89,
    getOverrides: () => ({ dismissedPrompts: [] }),
  });
}

async function agreeAndJoin(app: AppDriver) {
  await app.page.getByRole('checkbox').click();
  await app.pressButton('Join');
}

async function logToday(app: AppDriver, level: string) {
  await app.openTab('Home');
  await app.page.getByRole('radio', { name: level }).click();
}

async function pressStudySwitch(app: AppDriver) {
  await app.openTab('Profile');
  await app.page.getByRole('switch', { name: 'Take part in the study' }).click();
}

function readParticipation(userId: string) {
  return queryDatabase('SELECT state FROM study_studyparticipation WHERE user_id = $1', [userId]);
}

test('syncs from day 90 through day 270 and is completed on day 271', async ({ app, page }) => {
  // The server's clock cannot be moved: it stays on day 270 while the phone's clock changes.
  const { userId } = await launchInvitedUser(app, 270);
  const restartOnDay = async (dayNumber: number) => {
    await page.clock.setSystemTime(app.startTime + (dayNumber - 270) * DAY_MS);
    await app.restartApp();
  };
  const expectedLevels = { [addDays(app.today, -180)]: 'spotting', [app.today]: 'bleeding' };

  await restartOnDay(90);
  await agreeAndJoin(app);
  await logToday(app, 'Spotting');
  await restartOnDay(270);
  await logToday(app, 'Bleeding');
  await expect.poll(() => readServerLevels(userId)).toEqual(expectedLevels);

  await restartOnDay(271);
  await logToday(app, 'None');
  await app.openTab('Profile');
  await expect(app.getText('Completed. Thank you for taking part.')).toBeVisible();
  await expect(app.getText('Your consents and what the server holds')).toBeVisible();
  expect(await readServerLevels(userId)).toEqual(expectedLevels);
});

test('syncs an edit and a deletion', async ({ app }) => {
  const { userId } = await launchInvitedUser(app, 90);
  await agreeAndJoin(app);
  await logToday(app, 'Spotting');
  await expect.poll(() => readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });

  await logToday(app, 'Bleeding');
  await expect.poll(() => readServerLevels(userId)).toEqual({ [app.today]: 'bleeding' });

  await app.pressButton('Add a note');
  await app.pressButton('Delete entry');
  await expect(app.getText('Delete this entry?')).toBeVisible();
  await app.pressButton('Delete entry');
  await expect.poll(() => readServerLevels(userId)).toEqual({});
});

test('sends a day that was logged offline before a restart', async ({ app }) => {
  const { userId } = await launchInvitedUser(app, 90);
  await agreeAndJoin(app);
  await app.setOnline(false);
  await logToday(app, 'Spotting');
  await app.restartApp();
  await app.openTab('Profile');
  await expect(app.getText('Joined. Changes are waiting to be sent.')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText(/Your days are up to date/)).toBeVisible();
  expect(await readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });
});

test('an offline withdrawal deletes the study days once it arrives', async ({ app }) => {
  const { userId } = await launchInvitedUser(app, 90);
  await agreeAndJoin(app);
  await logToday(app, 'Spotting');
  await expect.poll(() => readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });
  await app.setOnline(false);

  await pressStudySwitch(app);
  await app.pressButton('Withdraw');
  await expect(app.getText(/Syncing has stopped/)).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText('You have left the study.')).toBeVisible();
  expect(await readServerLevels(userId)).toEqual({});
  expect(await readParticipation(userId)).toEqual([{ state: 'withdrawn' }]);
});

test('someone who declined can join from Profile', async ({ app }) => {
  const { userId } = await launchInvitedUser(app, 90);
  await app.pressButton('Decline');
  await app.restartApp();

  await pressStudySwitch(app);
  expect(await readParticipation(userId)).toEqual([]);
  await agreeAndJoin(app);

  await expect.poll(() => readParticipation(userId)).toEqual([{ state: 'joined' }]);
});
