import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, openTab, pressButton, restartApp, setOnline } from '@test/app';
import { getServerRecords, grantServerConsent, refuseRoute } from '@test/fakeServer';
import { createPhone } from '@test/phone';

const DOWNLOAD_LABEL = 'Download my server records';

async function openScreen() {
  await openTab('Profile');
  await pressButton(/^What you have shared/);
}

async function renderWithPredictionConsent() {
  const phone = await createPhone();
  grantServerConsent(phone, 'prediction', '2027-02-28T23:30:00Z');
  Object.assign(getServerRecords(phone), {
    placement_date: '2026-12-01',
    device_type: 'supported_a',
    diary_entries: [{ date: '2026-12-01', level: 'bleeding' }],
  });
  await launchApp(phone);
  await openScreen();
  return phone;
}

async function withdrawPredictionConsent() {
  await pressButton('Withdraw prediction consent');
  await pressButton('Withdraw');
}

test('shows that nothing is shared without a consent', async () => {
  await launchApp(await createPhone());

  await openScreen();

  expect(screen.getAllByText('No consent given. Nothing is shared.')).toHaveLength(3);
});

test('shows a consent with its local date', async () => {
  await renderWithPredictionConsent();

  expect(screen.getByText('You agreed on 1 March 2027.')).toBeOnTheScreen();
});

test('shows what the server holds', async () => {
  await renderWithPredictionConsent();

  expect(screen.getByText('1 December 2026')).toBeOnTheScreen();
  expect(screen.getByText('1 diary day')).toBeOnTheScreen();
});

test('shows that a withdrawal has removed the data', async () => {
  await renderWithPredictionConsent();

  await withdrawPredictionConsent();

  expect(screen.getByText(/^Withdrawn on 10 March 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('1 diary day')).toBeNull();
});

test('offers no way to discard a waiting withdrawal', async () => {
  const phone = await renderWithPredictionConsent();
  await setOnline(phone, false);

  await withdrawPredictionConsent();

  expect(screen.getByText('Withdrawal: Prediction')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('shows the last known consents after an offline restart', async () => {
  const phone = await renderWithPredictionConsent();
  await advanceTime(2000);
  await setOnline(phone, false);

  await restartApp(phone);
  await openScreen();

  expect(screen.getByText('You agreed on 1 March 2027.')).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('asks for a connection if the account has never been fetched', async () => {
  const phone = await createPhone();
  await setOnline(phone, false);
  await launchApp(phone);

  await openScreen();

  expect(screen.getByText('Go online to see what the server holds about you.')).toBeOnTheScreen();
});

test('loads the account after a server error and a retry', async () => {
  const phone = await createPhone();
  const restoreRoute = refuseRoute(phone, 'GET /me', 503);
  await launchApp(phone);
  await openScreen();
  await advanceTime(10_000);

  restoreRoute();
  await pressButton('Try again');

  expect(screen.getByText('Your consents')).toBeOnTheScreen();
});

test('saves the records of the server as a JSON file', async () => {
  const phone = await renderWithPredictionConsent();

  await pressButton(DOWNLOAD_LABEL);

  const [{ uri, fileName }] = phone.documentPicker.saveFile.mock.lastCall;
  expect(fileName).toBe('ebba-records-2027-03-10.json');
  expect(JSON.parse(phone.temporaryFiles.get(uri))).toEqual(getServerRecords(phone));
});

test('does not confirm a cancelled download', async () => {
  const phone = await renderWithPredictionConsent();
  phone.documentPicker.saveFile.mockResolvedValue('cancelled');

  await pressButton(DOWNLOAD_LABEL);

  expect(screen.queryByText('Your records are saved')).toBeNull();
});

test('explains a download that fails offline', async () => {
  const phone = await renderWithPredictionConsent();
  await setOnline(phone, false);

  await pressButton(DOWNLOAD_LABEL);

  expect(screen.getByText(/could not reach its server/)).toBeOnTheScreen();
});
