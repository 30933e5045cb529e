import { trackDeviceState } from '@/store/deviceStore';
import { advanceTime, flushUpdates, resumeApp } from '@test/app';
import { createDiary } from '@test/factories';
import { createPhone, OTHER_USER, USER } from '@test/phone';
import { createReminder, createSettings, listPendingTimes } from '@test/reminders';
import { openSession } from '@test/session';

import { createFakeTokens } from '../../../dev/fakeApi/users';
import { getContentQueryOptions } from '../contentQueries';

const TWO_REMINDERS = [
  createReminder({ id: 'april', firstDueDate: '2027-04-01' }),
  createReminder({ id: 'may', firstDueDate: '2027-05-01' }),
];
const TWO_REMINDER_TIMES = ['2027-04-01 09:00', '2027-05-01 09:00'];

async function startScheduler(phone) {
  const session = await openSession(phone);
  trackDeviceState(session.deviceStore, phone);
  session.notificationScheduler.startScheduling();
  await flushUpdates();
  return session;
}

async function createScheduledPhone(data) {
  const phone = await createPhone({ now: '2027-03-10 12:00', data });
  return { phone, session: await startScheduler(phone) };
}

async function saveData(session, changes) {
  await session.dataStore.updateData(() => changes);
  await flushUpdates();
}

async function switchUser({ sessionManager }, userId) {
  await sessionManager.startSession(createFakeTokens(userId));
  sessionManager.state.getState().userSession.notificationScheduler.startScheduling();
  await flushUpdates();
}

function delayNextListing(phone, delayMs) {
  phone.notifier.listPendingIds.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, [])),
  );
}

test('a second launch duplicates no notification', async () => {
  const { phone } = await createScheduledPhone({ reminders: TWO_REMINDERS });

  await startScheduler(phone);

  expect(listPendingTimes(phone)).toEqual(TWO_REMINDER_TIMES);
});

test('a launch restores notifications that the system has lost', async () => {
  const { phone } = await createScheduledPhone({ reminders: TWO_REMINDERS });
  phone.notifier.pendingNotifications.clear();

  await startScheduler(phone);

  expect(listPendingTimes(phone)).toEqual(TWO_REMINDER_TIMES);
});

test('resuming schedules listed notifications again without cancelling them', async () => {
  const { phone } = await createScheduledPhone({ reminders: TWO_REMINDERS });
  phone.notifier.scheduleNotification.mockClear();

  await resumeApp(phone);

  expect(phone.notifier.scheduleNotification).toHaveBeenCalledTimes(2);
  expect(phone.notifier.cancelNotification).not.toHaveBeenCalled();
});

test('a series continues after a year without use', async () => {
  const { phone } = await createScheduledPhone({ reminders: [createReminder({ repeat: 'm6' })] });

  await resumeApp(phone, '2028-07-01 12:00');

  expect(listPendingTimes(phone)).toEqual([
    '2028-12-10 09:00',
    '2029-06-10 09:00',
    '2029-12-10 09:00',
  ]);
});

test('a late notification is neither cancelled nor scheduled again', async () => {
  const { phone } = await createScheduledPhone({ reminders: [createReminder()] });

  await resumeApp(phone, '2027-06-10 09:20');

  expect(listPendingTimes(phone)).toEqual(['2027-06-10 09:00']);
  expect(phone.notifier.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a reminder keeps its wall-clock time when the zone changes', async () => {
  const { phone } = await createScheduledPhone({ reminders: [createReminder()] });

  phone.clock.timeZone = 'America/New_York';
  await advanceTime(60_000);

  expect(phone.notifier.listPendingNotifications()).toMatchObject([
    { instant: Date.parse('2027-06-10T13:00Z') },
  ]);
});

test('editing a series replaces all of its notifications', async () => {
  const { phone, session } = await createScheduledPhone({
    reminders: [createReminder({ repeat: 'm6' })],
  });

  await saveData(session, {
    reminders: [createReminder({ firstDueDate: '2027-06-12', time: '14:00', repeat: 'm6' })],
  });

  expect(listPendingTimes(phone)).toEqual([
    '2027-06-12 14:00',
    '2027-12-12 14:00',
    '2028-06-12 14:00',
  ]);
});

test('deleting a series cancels all of its notifications', async () => {
  const { phone, session } = await createScheduledPhone({
    reminders: [createReminder({ repeat: 'm6' })],
  });

  await saveData(session, { reminders: [] });

  expect(listPendingTimes(phone)).toEqual([]);
});

test('cancels a notification that the system does not list yet', async () => {
  const { phone, session } = await createScheduledPhone({ reminders: TWO_REMINDERS });
  phone.notifier.listPendingIds.mockResolvedValue([]);

  await saveData(session, { reminders: [] });

  expect(listPendingTimes(phone)).toEqual([]);
});

test('replaces a full plan without exceeding the limit', async () => {
  const reminders = Array.from({ length: 60 }, (_, index) => createReminder({ id: `${index}` }));
  const { phone, session } = await createScheduledPhone({ reminders });

  await saveData(session, { settings: createSettings({ showsNotificationDetails: true }) });

  expect(phone.notifier.listPendingNotifications().map(({ title }) => title)).toEqual(
    Array(50).fill('Coil check'),
  );
});

test('logging today cancels its daily reminder and schedules nothing', async () => {
  const { phone, session } = await createScheduledPhone({
    reminders: TWO_REMINDERS,
    settings: createSettings({ isDailyReminderEnabled: true }),
  });
  const [todaysNotification] = phone.notifier.listPendingNotifications();
  phone.notifier.scheduleNotification.mockClear();

  await saveData(session, { diary: createDiary({ '2027-03-10': 'spotting' }) });

  expect(phone.notifier.cancelNotification.mock.calls).toEqual([[todaysNotification.id]]);
  expect(phone.notifier.scheduleNotification).not.toHaveBeenCalled();
});

test('one rejected notification does not prevent the others', async () => {
  const { phone, session } = await createScheduledPhone({});
  phone.notifier.scheduleNotification.mockRejectedValueOnce(new Error('rejected'));

  await saveData(session, { reminders: TWO_REMINDERS });

  expect(listPendingTimes(phone)).toEqual(['2027-05-01 09:00']);
});

test.each([
  'getPermissionState',
  'listPendingIds',
  'createChannels',
  'scheduleNotification',
  'cancelNotification',
])('reports a failure of %s', async (operation) => {
  const { phone, session } = await createScheduledPhone({ reminders: [createReminder()] });
  phone.notifier[operation].mockRejectedValueOnce(new Error('rejected'));

  await saveData(session, { reminders: TWO_REMINDERS });

  expect(session.notificationScheduler.state.getState().hasFailed).toBe(true);
});

describe('with Gems on each of the next 80 days', () => {
  async function createPhoneWithGems() {
    const { phone, session } = await createScheduledPhone({
      settings: createSettings({ areGemNotificationsEnabled: true }),
    });
    const items = Array.from({ length: 80 }, (_, index) => ({
      publish_day: 35 + index,
      title: 'Tip',
    }));
    session.queryClient.setQueryData(getContentQueryOptions(session, 'gems').queryKey, { items });
    await flushUpdates();
    return phone;
  }

  test('a content refresh schedules the first 50', async () => {
    const phone = await createPhoneWithGems();

    expect(listPendingTimes(phone).at(-1)).toBe('2027-04-29 10:00');
  });

  test('resuming after 10 of them schedules the next 10', async () => {
    const phone = await createPhoneWithGems();

    await resumeApp(phone, '2027-03-21 08:00');

    expect(listPendingTimes(phone).at(-1)).toBe('2027-05-09 10:00');
  });
});

describe('requestPermission', () => {
  async function createUndeterminedPhone() {
    const phone = await createPhone({ data: { reminders: TWO_REMINDERS } });
    phone.notifier.permissionStatus = 'undetermined';
    const { notificationScheduler } = await startScheduler(phone);
    return { phone, scheduler: notificationScheduler };
  }

  test('shows one dialog for concurrent calls', async () => {
    const { phone, scheduler } = await createUndeterminedPhone();

    await Promise.all([scheduler.requestPermission(), scheduler.requestPermission()]);

    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('reads the permission after a rejected request', async () => {
    const { phone, scheduler } = await createUndeterminedPhone();
    phone.notifier.permissionStatus = 'granted';
    phone.notifier.requestPermission.mockRejectedValue(new Error('no Activity'));

    await scheduler.requestPermission();

    expect(listPendingTimes(phone)).toEqual(TWO_REMINDER_TIMES);
  });
});

describe('closing', () => {
  test('stops a reconciliation that is in progress', async () => {
    const { phone, session } = await createScheduledPhone({});
    delayNextListing(phone, 1000);
    await saveData(session, { reminders: TWO_REMINDERS });

    await Promise.all([session.notificationScheduler.close(), advanceTime(1000)]);

    expect(phone.notifier.scheduleNotification).not.toHaveBeenCalled();
  });

  test('leaves nothing pending, also after a resume', async () => {
    const { phone, session } = await createScheduledPhone({ reminders: TWO_REMINDERS });

    await session.sessionManager.endSession();
    await resumeApp(phone);

    expect(listPendingTimes(phone)).toEqual([]);
  });

  test('leaves no notification for the next user', async () => {
    const { phone, session } = await createScheduledPhone({ reminders: TWO_REMINDERS });

    await switchUser(session, OTHER_USER.id);

    expect(listPendingTimes(phone)).toEqual([]);
  });

  test('keeps the reminders for the next sign-in', async () => {
    const { phone, session } = await createScheduledPhone({ reminders: TWO_REMINDERS });
    await switchUser(session, OTHER_USER.id);

    await switchUser(session, USER.id);

    expect(listPendingTimes(phone)).toEqual(TWO_REMINDER_TIMES);
  });
});
