import { screen } from '@testing-library/react-native';

import { flushUpdates, launchApp, openTab, pickValue, pressButton, setSwitch } from '@test/app';
import { createPhone } from '@test/phone';
import { createReminder, createSettings, listPendingTimes } from '@test/reminders';

async function openProfile(data = {}, notifierState = {}) {
  const phone = await createPhone({ now: '2027-03-10 12:00', data });
  Object.assign(phone.notifier, notifierState);
  await launchApp(phone);
  await openTab('Profile');
  return phone;
}

test('schedules the daily reminder at the chosen time', async () => {
  const phone = await openProfile();

  await setSwitch('Daily diary reminder', true);
  await pickValue('Reminder time', '21:30');
  await flushUpdates();

  expect(listPendingTimes(phone).slice(0, 2)).toEqual(['2027-03-10 21:30', '2027-03-11 21:30']);
});

test('switching the daily reminder off cancels its notifications', async () => {
  const phone = await openProfile({ settings: createSettings({ isDailyReminderEnabled: true }) });

  await setSwitch('Daily diary reminder', false);

  expect(listPendingTimes(phone)).toEqual([]);
});

test('switching details off replaces the title of a pending notification', async () => {
  const phone = await openProfile({
    reminders: [createReminder()],
    settings: createSettings({ showsNotificationDetails: true }),
  });

  await setSwitch('Show details in notifications', false);

  expect(phone.notifier.listPendingNotifications()).toMatchObject([
    { title: 'You have a reminder' },
  ]);
});

test.each(['Gem notifications', 'Daily diary reminder'])(
  'enabling "%s" requests the permission',
  async (name) => {
    const phone = await openProfile({}, { permissionStatus: 'undetermined' });

    await setSwitch(name, true);

    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test('links to the blocked channel of an enabled kind', async () => {
  const phone = await openProfile({}, { blockedKinds: ['gem'] });
  await setSwitch('Gem notifications', true);

  await pressButton('Open settings');

  expect(phone.notifier.openSettings).toHaveBeenCalledWith('gem');
});

test('a setting that storage rejects is rolled back with an error', async () => {
  const phone = await openProfile();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await setSwitch('Show details in notifications', true);

  expect(screen.getByText('Notifications and calendar entries stay neutral')).toBeOnTheScreen();
  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
});
