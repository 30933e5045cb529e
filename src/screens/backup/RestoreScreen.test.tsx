import { screen } from '@testing-library/react-native';

import { upsertEntries } from '@/domain/diary';
import { listDates } from '@/domain/localDate';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { launchApp, openTab, pressButton, pressControl, renderApp, restartApp } from '@test/app';
import { createBackupText, REMINDER } from '@test/backups';
import { createDiary, createEntry, createPrediction, createProfile } from '@test/factories';
import { createPhone, parseWallClock, type Phone, readStoredData } from '@test/phone';

const BACKUP_DATA = {
  profile: createProfile(),
  diary: upsertEntries(
    {},
    listDates({ startDate: '2027-01-01', endDate: '2027-03-26' }).map((date) =>
      createEntry(date, 'spotting', `Note of ${date}`),
    ),
  ),
  reminders: [REMINDER],
  prediction: createPrediction(),
  settings: { ...DEFAULT_SETTINGS, showsNotificationDetails: true },
};
const BACKUP_TEXT = createBackupText(BACKUP_DATA);

function renderPhone(data = {}, timeZone = 'Europe/Berlin') {
  return renderApp({
    now: '2027-04-10 12:00',
    timeZone,
    data: { profile: createProfile(), ...data },
  });
}

async function openRestore() {
  await openTab('Profile');
  await pressButton(/^Restore/);
}

async function pickFile(phone: Phone, text: string) {
  phone.documentPicker.pickTextFile.mockResolvedValueOnce({ status: 'picked', text });
  await pressButton('Choose a file');
}

async function reviewFile(phone: Phone, text = BACKUP_TEXT) {
  await openRestore();
  await pickFile(phone, text);
}

test('says what the backup holds before it stores anything', async () => {
  const phone = await renderPhone();

  await reviewFile(phone);

  expect(screen.getByText('Backup from 9 March 2027')).toBeOnTheScreen();
  expect(screen.getByText('85 diary entries')).toBeOnTheScreen();
  expect(screen.getByText('1 Jan – 26 Mar 2027 · 85 notes')).toBeOnTheScreen();
  expect(screen.getByText('1 reminder')).toBeOnTheScreen();
  expect((await readStoredData(phone)).diary).toEqual({});
});

test('restores everything without a question right after onboarding', async () => {
  const phone = await renderPhone();
  await reviewFile(phone);
  expect(screen.queryByRole('radio')).toBeNull();

  await pressButton('Restore backup');

  expect(await readStoredData(phone)).toMatchObject(BACKUP_DATA);
});

test('a restore during onboarding leads to Home', async () => {
  const phone = await renderPhone({ profile: null });
  await pressButton(/^Restore a backup/);
  await pickFile(phone, BACKUP_TEXT);

  await pressButton('Restore backup');

  expect(screen.getByText('Hello, Rosa')).toBeOnTheScreen();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('an export in Auckland restores identically in Los Angeles', async () => {
  const oldPhone = await renderPhone(BACKUP_DATA, 'Pacific/Auckland');
  await openTab('Profile');
  await pressButton(/^Export/);
  await pressButton('Save');
  const [text] = oldPhone.temporaryFiles.values();
  screen.unmount();

  const newPhone = await renderPhone({}, 'America/Los_Angeles');
  await reviewFile(newPhone, text);
  await pressButton('Restore backup');

  expect(await readStoredData(newPhone)).toMatchObject(BACKUP_DATA);
});

test('schedules a restored reminder at its local time without a restart', async () => {
  const phone = await renderPhone({}, 'America/Los_Angeles');
  await reviewFile(phone);

  await pressButton('Restore backup');

  expect(phone.notifier.listPendingNotifications()[0].instant).toBe(
    parseWallClock('2027-08-31 09:00', 'America/Los_Angeles'),
  );
});

test.each([
  ['requested after restoring a reminder', [REMINDER], 1],
  ['not requested if nothing is due', [], 0],
])('the notification permission is %s', async (_description, reminders, callCount) => {
  const phone = await renderPhone();
  phone.notifier.permissionStatus = 'undetermined';
  await restartApp(phone);
  await reviewFile(phone, createBackupText({ ...BACKUP_DATA, reminders }));

  await pressButton('Restore backup');

  expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(callCount);
});

test('offers no restore if the phone already holds everything', async () => {
  await reviewFile(await renderPhone(BACKUP_DATA));

  expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore backup' })).toBeNull();
});

describe('with one differing day', () => {
  async function reviewConflict() {
    const phone = await renderPhone({
      diary: createDiary({ '2027-03-01': 'spotting', '2027-03-02': 'none', '2027-03-04': 'none' }),
    });
    const diary = createDiary({
      '2027-03-01': 'bleeding',
      '2027-03-02': 'none',
      '2027-03-03': 'spotting',
    });
    await reviewFile(phone, createBackupText({ diary, reminders: [REMINDER] }));
    return phone;
  }

  test('counts the day and preselects the phone', async () => {
    await reviewConflict();

    expect(screen.getByText('1 day differs')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Keep this phone’s version' })).toBeChecked();
  });

  test.each([
    ['Use the backup’s version', 'bleeding'],
    ['Keep this phone’s version', 'spotting'],
  ])('"%s" stores %s and keeps the other days of both', async (choice, expectedLevel) => {
    const phone = await reviewConflict();

    await pressControl('radio', choice);
    await pressButton('Restore backup');

    expect(await readStoredData(phone)).toMatchObject({
      diary: createDiary({
        '2027-03-01': expectedLevel,
        '2027-03-02': 'none',
        '2027-03-03': 'spotting',
        '2027-03-04': 'none',
      }),
      reminders: [REMINDER],
    });
  });
});

describe('with another placement date', () => {
  const text = createBackupText({ profile: createProfile({ placementDate: '2026-12-01' }) });

  async function reviewAsParticipant() {
    const study = { placementDate: '2027-01-01', deviceType: 'supported_a', syncedLevels: {} };
    const phone = await createPhone({ now: '2027-04-10 12:00', data: { ...BACKUP_DATA, study } });
    // The fake server holds no participation, and would end the one on the phone.
    phone.apiTransport.mode = 'unreachable';
    await launchApp(phone);
    await reviewFile(phone, text);
  }

  test('warns a study participant who chooses the backup', async () => {
    await reviewAsParticipant();

    await pressControl('radio', 'Use the backup’s version');

    expect(screen.getByText(/This ends your part in the study/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore and leave the study' })).toBeOnTheScreen();
  });

  test('does not warn a study participant who keeps the phone', async () => {
    await reviewAsParticipant();

    expect(screen.getByText('Your coil details differ')).toBeOnTheScreen();
    expect(screen.queryByText(/This ends your part in the study/)).toBeNull();
  });

  test('warns that choosing the backup hides the prediction', async () => {
    await reviewFile(await renderPhone(BACKUP_DATA), text);

    await pressControl('radio', 'Use the backup’s version');

    expect(screen.getByText(/prediction on this phone will no longer be shown/)).toBeOnTheScreen();
  });
});

describe('faults', () => {
  test.each([
    [/This file is empty/, ''],
    [/incomplete or damaged/, BACKUP_TEXT.slice(0, 500)],
    [/not an Ebba backup/, '{"days":[]}'],
    [/may be a PDF/, '%PDF-1.4\n%\uFFFD\uFFFD'],
    [/newer version of Ebba/, BACKUP_TEXT.replace('"version": 1', '"version": 2')],
    [/entry for 2027-02-30/, BACKUP_TEXT.replace('"2027-03-26"', '"2027-02-30"')],
  ])('shows %s and stores nothing', async (expectedMessage, text) => {
    const phone = await renderPhone({ diary: createDiary({ '2027-03-01': 'none' }) });
    const previousData = await readStoredData(phone);

    await reviewFile(phone, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredData(phone)).toEqual(previousData);
  });

  test.each([
    ['tooLarge', /larger than 20 MB/],
    ['undecodable', /may be a PDF/],
    ['cancelled', 'Bring back your diary'],
  ])('the pick result %s shows %s', async (status, expectedMessage) => {
    const phone = await renderPhone();
    phone.documentPicker.pickTextFile.mockResolvedValueOnce({ status });
    await openRestore();

    await pressButton('Choose a file');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('explains a file that the system cannot deliver', async () => {
    const phone = await renderPhone();
    phone.documentPicker.pickTextFile.mockRejectedValueOnce(new Error('ENOENT'));
    await openRestore();

    await pressButton('Choose a file');

    expect(screen.getByText(/could not open this file/)).toBeOnTheScreen();
  });

  async function restoreWithFailingWrite(phone: Phone) {
    await reviewFile(phone);
    const setMany = jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Restore backup');
    setMany.mockRestore();
  }

  test('a failed write is shown and not confirmed', async () => {
    await restoreWithFailingWrite(await renderPhone());

    expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup restored')).toBeNull();
  });

  test('a failed write changes neither data nor notifications', async () => {
    const phone = await renderPhone();
    const previousData = await readStoredData(phone);

    await restoreWithFailingWrite(phone);
    await restartApp(phone);

    expect(await readStoredData(phone)).toEqual(previousData);
    expect(phone.notifier.scheduleNotification).not.toHaveBeenCalled();
  });

  test('a failed write can be repeated without choosing the file again', async () => {
    const phone = await renderPhone();
    await restoreWithFailingWrite(phone);

    await pressButton('Restore backup');

    expect(await readStoredData(phone)).toMatchObject(BACKUP_DATA);
  });
});
