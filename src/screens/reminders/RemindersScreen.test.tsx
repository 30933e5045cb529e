import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  resumeApp,
} from '@test/app';
import { createProfile } from '@test/factories';
import { createPhone, readStoredData } from '@test/phone';
import { describePlatform, setAndroidApiLevel } from '@test/platform';
import { createReminder, listPendingTimes } from '@test/reminders';

const HIBERNATION_TITLE = 'Keep distant reminders working';

async function openReminders(reminders, notifierState = {}) {
  const phone = await createPhone({ now: '2027-03-10 12:00', data: { reminders } });
  Object.assign(phone.notifier, notifierState);
  await launchApp(phone);
  await openTab('Reminders');
  return phone;
}

function getReminderRow() {
  return screen.getByRole('button', { name: /Coil check/ });
}

async function saveSuggestion() {
  await pressButton(/First check-up/);
  await pressButton('Save');
}

test('adds nothing without the user', async () => {
  const phone = await openReminders([]);

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(listPendingTimes(phone)).toEqual([]);
});

test('shows when a reminder is due and how far away that is', async () => {
  await openReminders([createReminder()]);

  expect(getReminderRow()).toHaveTextContent(/10 June 2027 at 09:00.*In 3 months/);
});

test('shows the next occurrence when one becomes due on the open screen', async () => {
  await openReminders([
    createReminder({ firstDueDate: '2027-03-10', time: '12:02', repeat: 'm6' }),
  ]);

  await advanceTime(2 * 60_000);

  expect(getReminderRow()).toHaveTextContent(/10 September 2027 at 12:02.*Last due 10 Mar 2027/);
});

test('lists a past one-time reminder as earlier', async () => {
  await openReminders([createReminder({ firstDueDate: '2027-03-01' })]);

  expect(screen.getByText('Earlier')).toBeOnTheScreen();
  expect(getReminderRow()).toHaveTextContent(/9 days ago/);
});

test('Home shows only the next reminder', async () => {
  const reminders = ['2027-03-01', '2027-05-01', '2027-04-01'].map((date) =>
    createReminder({ id: date, firstDueDate: date }),
  );

  await renderApp({ data: { reminders } });

  expect(getReminderRow()).toHaveTextContent(/1 April 2027/);
});

describe('suggestions', () => {
  test('two taps schedule the first check-up', async () => {
    const phone = await openReminders([]);

    await saveSuggestion();

    expect(listPendingTimes(phone)).toEqual(['2027-03-19 09:00']);
  });

  test('a saved suggestion is no longer offered', async () => {
    await openReminders([]);

    await saveSuggestion();

    expect(screen.getAllByRole('button', { name: /First check-up/ })).toHaveLength(1);
  });

  test('the replacement date comes with the advice to confirm it', async () => {
    await openReminders([]);

    await pressButton(/Replacement due/);

    expect(
      screen.getByText(/by 5 February 2035\. Confirm the date with whoever placed it/),
    ).toBeOnTheScreen();
  });

  test('the fitting appointment opens a filled form before placement', async () => {
    await renderApp({ data: { profile: createProfile({ placementDate: null }) } });
    await openTab('Reminders');

    await pressButton(/Placement appointment/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Placement appointment');
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const phone = await openReminders([createReminder()], { permissionStatus: 'undetermined' });

    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested when the first reminder is saved', async () => {
    const phone = await openReminders([], { permissionStatus: 'undetermined' });

    await saveSuggestion();

    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested again after a denial', async () => {
    const phone = await openReminders([], { permissionStatus: 'denied' });

    await saveSuggestion();

    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('can be requested from the banner', async () => {
    const phone = await openReminders([createReminder()], { permissionStatus: 'undetermined' });

    await pressButton('Allow notifications');

    expect(listPendingTimes(phone)).toEqual(['2027-06-10 09:00']);
  });

  test('a denial keeps the reminder and shows the banner', async () => {
    const phone = await openReminders([], {
      permissionStatus: 'undetermined',
      permissionResponse: 'denied',
    });

    await saveSuggestion();

    expect((await readStoredData(phone)).reminders).toHaveLength(1);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test.each([
    ['app', { permissionStatus: 'denied' }, undefined],
    ['blocked channel', { blockedKinds: ['reminder'] }, 'reminder'],
  ])('the banner opens the settings of the %s', async (_name, notifierState, expectedKind) => {
    const phone = await openReminders([createReminder()], notifierState);

    await pressButton('Open settings');

    expect(phone.notifier.openSettings).toHaveBeenCalledWith(expectedKind);
  });

  test('a blocked Gem channel shows no banner above the reminders', async () => {
    await openReminders([createReminder()], { blockedKinds: ['gem'] });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('returning with the permission removes the banner and schedules once', async () => {
    const phone = await openReminders([createReminder()], { permissionStatus: 'denied' });

    phone.notifier.permissionStatus = 'granted';
    await resumeApp(phone);

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(phone.notifier.scheduleNotification).toHaveBeenCalledTimes(1);
  });
});

describe('a scheduling failure', () => {
  async function saveWithFailure() {
    const phone = await openReminders([]);
    phone.notifier.scheduleNotification.mockRejectedValueOnce(new Error('rejected'));
    await saveSuggestion();
    return phone;
  }

  test('keeps the reminder and is shown', async () => {
    const phone = await saveWithFailure();

    expect((await readStoredData(phone)).reminders).toHaveLength(1);
    expect(screen.getByText(/your phone did not accept/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const phone = await saveWithFailure();

    await pressButton('Try again');

    expect(listPendingTimes(phone)).toHaveLength(1);
    expect(screen.queryByText(/your phone did not accept/)).toBeNull();
  });
});

describePlatform('ios', () => {
  test('does not explain hibernation', async () => {
    await openReminders([createReminder()]);

    expect(screen.queryByText(HIBERNATION_TITLE)).toBeNull();
  });
});

describePlatform('android', () => {
  beforeEach(() => setAndroidApiLevel(31));

  test('the hibernation notice opens the settings of the app', async () => {
    await openReminders([createReminder()]);

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a reminder that is due soon needs no hibernation notice', async () => {
    await openReminders([createReminder({ firstDueDate: '2027-04-01' })]);

    expect(screen.queryByText(HIBERNATION_TITLE)).toBeNull();
  });

  test('a dismissed hibernation notice stays hidden after a restart', async () => {
    const phone = await openReminders([createReminder()]);
    await pressButton('Got it');

    await restartApp(phone);
    await openTab('Reminders');

    expect(screen.queryByText(HIBERNATION_TITLE)).toBeNull();
  });
});
