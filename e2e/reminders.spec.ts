import { addDays, addMonths } from '@/domain/localDate';
import { MINUTE_MS, toLocalDateTime } from '@/domain/timeZone';

import { PENDING_NOTIFICATIONS_KEY } from '../dev/standIns/notifier';
import type { AppDriver } from './support/appDriver';
import { formatDate } from './support/formatDate';
import { expect, test } from './support/test';

function getTimeAfter(app: AppDriver, minuteCount: number) {
  return toLocalDateTime(app.startTime + minuteCount * MINUTE_MS, 'Europe/Berlin').time;
}

function getNotification(app: AppDriver, title: string) {
  return app.page
    .getByRole('region', { name: 'Notification tray' })
    .getByRole('button', { name: title });
}

function countPendingNotifications(app: AppDriver) {
  return app.page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]').length,
    PENDING_NOTIFICATIONS_KEY,
  );
}

/** Saves the user's first reminder, due in 2 minutes, which opens the permission dialog. */
async function saveFirstReminder(app: AppDriver, repeat = 'Never') {
  await app.openTab('Reminders');
  await app.pressButton('Add reminder');
  await app.page.getByLabel('Title').fill('Coil check');
  await app.pickValue('Date', app.today);
  await app.pickValue('Time', getTimeAfter(app, 2));
  await app.page.getByRole('radio', { name: repeat }).click();
  await app.pressButton('Save');
}

test.beforeEach(async ({ app }) => {
  await app.launchAsUser({ dayNumber: 10, entryCount: 9 });
});

test('a repeating reminder fires and is then listed 6 months later', async ({ app }) => {
  await saveFirstReminder(app, 'Every 6 months');
  await app.pressButton('Allow');
  await expect.poll(() => countPendingNotifications(app)).toBe(3);

  await app.page.clock.fastForward(2 * MINUTE_MS);

  await expect(getNotification(app, 'You have a reminder')).toBeVisible();
  await expect(app.getButton(/^Coil check/)).toContainText(
    formatDate(addMonths(app.today, 6), 'long'),
  );
});

test('a reminder saved without the permission fires once it is granted', async ({ app }) => {
  await saveFirstReminder(app);
  await app.pressButton('Don’t allow');
  await expect(app.getButton(/^Coil check/)).toBeVisible();
  await expect(app.getText('Notifications are off')).toBeVisible();

  await app.pressButton('Open settings');
  await app.pressButton('Allow');
  await expect(app.getText('Notifications are off')).toBeHidden();
  await app.page.clock.fastForward(2 * MINUTE_MS);

  await expect(getNotification(app, 'You have a reminder')).toHaveCount(1);
});

test('after a restart, a reminder fires once and its notification opens it', async ({ app }) => {
  await saveFirstReminder(app);
  await app.pressButton('Allow');
  await app.restartApp();
  await expect(app.getButton(/^Coil check/)).toBeVisible();

  await app.page.clock.fastForward(2 * MINUTE_MS);
  await getNotification(app, 'You have a reminder').click();

  await expect(app.page.getByLabel('Title')).toHaveValue('Coil check');
});

test('a suggestion is saved in two taps and shared as a calendar file', async ({ app }) => {
  await app.changePreviewSettings({ notificationPermission: 'granted' });
  await app.openTab('Reminders');
  await app.pressButton(/^Yearly check-up/);
  await app.pressButton('Save');

  await app.pressButton(/^Yearly check-up.*Every 12 months/);
  await app.pressButton(/^Add to calendar/);
  const file = await app.downloadFile(app.page.getByRole('link', { name: 'ebba-reminder.ics' }));

  expect(String(file)).toContain('RRULE:FREQ=YEARLY');
});

test('the daily reminder skips a logged day and fires on the next', async ({ app }) => {
  await app.pressButton('Remind me');
  await app.pressButton('Allow');
  await app.page.getByRole('radio', { name: 'Spotting' }).click();
  await expect.poll(() => countPendingNotifications(app)).toBe(13);

  await app.page.clock.setSystemTime(`${addDays(app.today, 1)}T20:00:00Z`);

  await expect(getNotification(app, 'A moment for today')).toHaveCount(1);
});
