import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/services/backup/parseBackup';
import { openTab, pressButton, pressControl, renderApp, restartApp, setOnline } from '@test/app';
import { createDiary } from '@test/factories';
import { type Phone, type PhoneOptions, readStoredData } from '@test/phone';

async function openExport() {
  await openTab('Profile');
  await pressButton(/^Export/);
}

async function renderExport(options: PhoneOptions = { entryCount: 30 }) {
  const phone = await renderApp(options);
  await openExport();
  return phone;
}

function readSavedText(phone: Phone) {
  const [file] = phone.documentPicker.saveFile.mock.lastCall;
  return phone.temporaryFiles.get(file.uri);
}

test('Profile says that the diary is only on this phone and has no backup', async () => {
  await renderApp();

  await openTab('Profile');

  expect(screen.getByText(/Your diary lives only on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
});

test('saves a backup of every entry while offline', async () => {
  const phone = await renderExport();
  await setOnline(phone, false);

  await pressButton('Save');

  expect(parseBackup(readSavedText(phone)).entries).toHaveLength(30);
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

test('Profile shows the local date of the last saved backup', async () => {
  await renderExport({ now: '2027-03-10 00:30', timeZone: 'Pacific/Auckland' });

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Last backup: 10 March 2027')).toBeOnTheScreen();
});

test('a cancelled save is neither confirmed nor recorded', async () => {
  const phone = await renderExport();
  phone.documentPicker.saveFile.mockResolvedValueOnce('cancelled');

  await pressButton('Save');

  expect(screen.queryByText('Backup saved')).toBeNull();
  expect((await readStoredData(phone)).lastExportedAt).toBeNull();
});

test('a failed save is shown and not recorded', async () => {
  const phone = await renderExport();
  phone.documentPicker.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Save');

  expect(screen.getByText(/could not finish the export/)).toBeOnTheScreen();
  expect((await readStoredData(phone)).lastExportedAt).toBeNull();
});

test('shares the backup under a neutral name and subject', async () => {
  const phone = await renderExport();

  await pressButton('Share');

  expect(phone.fileSharer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'ebba-backup-2027-03-10.json',
      mimeType: 'application/json',
    }),
    'Ebba backup',
  );
});

test('a share does not count as a saved backup', async () => {
  const phone = await renderExport();

  await pressButton('Share');

  expect((await readStoredData(phone)).lastExportedAt).toBeNull();
});

test('a saved spreadsheet does not count as a saved backup', async () => {
  const phone = await renderExport();

  await openTab('Spreadsheet');
  await pressButton('Save');

  expect(screen.getByText('Spreadsheet saved')).toBeOnTheScreen();
  expect((await readStoredData(phone)).lastExportedAt).toBeNull();
});

test('an empty diary cannot be exported as a spreadsheet', async () => {
  await renderExport({ entryCount: 0 });

  await openTab('Spreadsheet');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['2027-02-10 23:30', 'America/Los_Angeles'],
  ['2027-02-10 00:30', 'Pacific/Auckland'],
])('an entry logged at %s in %s has that date in the spreadsheet', async (now, timeZone) => {
  const phone = await renderApp({ now, timeZone, dayNumber: 10 });
  await pressControl('radio', 'Spotting');

  await openExport();
  await openTab('Spreadsheet');
  await pressButton('Save');

  expect(readSavedText(phone).split('\r\n').slice(1)).toEqual(['2027-02-10,10,Spotting,']);
});

test('a backup keeps an entry that a zone change has moved into the future', async () => {
  const diary = createDiary({ '2027-02-10': 'spotting', '2027-02-11': 'bleeding' });
  const phone = await renderApp({
    now: '2027-02-11 18:00',
    timeZone: 'Pacific/Auckland',
    dayNumber: 11,
    data: { diary },
  });
  phone.clock.timeZone = 'Pacific/Honolulu';
  await restartApp(phone);

  await openExport();
  await pressButton('Save');

  expect(parseBackup(readSavedText(phone)).entries).toEqual(diary['2027-02']);
});
