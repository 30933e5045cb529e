import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/app';
import { createPhone, listRequests, readStoredData, USER } from '@test/phone';
import { screen } from '@testing-library/react-native';

import * as progressRing from '@/components/diary/ProgressRing';
import { findEntry } from '@/domain/diary';

const MONTH_KEY = `user/${USER.id}/diary/2027-02`;
const DIARY_OF_60_DAYS = { dayNumber: 61, entryCount: 60 };

test('offers no way to write while storage is being read', async () => {
  const phone = await createPhone(DIARY_OF_60_DAYS);
  jest.spyOn(phone.storage, 'getAllKeys').mockReturnValue(new Promise(() => undefined));

  await launchApp(phone);

  expect(screen.getByTestId('launch-screen')).toBeOnTheScreen();
});

test('opens the whole diary on a retry after a failed read', async () => {
  const phone = await createPhone(DIARY_OF_60_DAYS);
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(phone);

  await pressButton('Try again');

  expect(screen.getByText('60 days logged')).toBeOnTheScreen();
});

describe('with a truncated stored value', () => {
  async function launchWithTruncatedMonth() {
    const phone = await createPhone(DIARY_OF_60_DAYS);
    phone.storage.values.set(MONTH_KEY, phone.storage.values.get(MONTH_KEY).slice(0, 300));
    const valuesBefore = new Map(phone.storage.values);
    await launchApp(phone);
    return { phone, valuesBefore };
  }

  test('shows an error instead of an empty diary', async () => {
    await launchWithTruncatedMonth();

    expect(screen.getByText('Ebba could not open your diary')).toBeOnTheScreen();
  });

  test('overwrites nothing', async () => {
    const { phone, valuesBefore } = await launchWithTruncatedMonth();

    await pressButton('Try again');
    await advanceTime(5000);

    expect(phone.storage.values).toEqual(valuesBefore);
  });
});

test('asks for an update when the data has a newer format', async () => {
  const phone = await createPhone(DIARY_OF_60_DAYS);
  phone.storage.values.set(MONTH_KEY, JSON.stringify({ version: 2, data: [] }));

  await launchApp(phone);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test.each(['unreachable', 'timeout', 'refuse'])(
  'logs today with an expired token while the API mode is %s',
  async (mode) => {
    const phone = await createPhone();
    await phone.tokenStore.writeToken(
      'session',
      JSON.stringify({ user_id: USER.id, access: 'expired', refresh: 'unknown' }),
    );
    phone.apiTransport.mode = mode;
    await launchApp(phone);
    await advanceTime(60_000);

    await pressControl('radio', 'Spotting');

    expect(findEntry((await readStoredData(phone)).diary, '2027-03-10').level).toBe('spotting');
  },
);

test('removes a token that survived an uninstall', async () => {
  const phone = await renderApp();
  phone.storage.values.clear();

  await restartApp(phone);

  expect(await phone.tokenStore.readToken('session')).toBeNull();
});

test('deletes the temporary files of the previous launch', async () => {
  const phone = await renderApp();
  await phone.pdfRenderer.renderPdf('<p>Report</p>', 'report.pdf');

  await restartApp(phone);

  expect(phone.temporaryFiles.size).toBe(0);
});

test('shows the diary again on a retry after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const ring = jest.spyOn(progressRing, 'ProgressRing').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  await renderApp(DIARY_OF_60_DAYS);
  ring.mockRestore();
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('60 days logged')).toBeOnTheScreen();
});

test.each([
  ['is truncated', (value) => value.slice(0, 100)],
  ['has another structure', () => '{"timestamp":1,"buster":"1"}'],
  [
    'has another format version',
    (value) => value.replace(/"buster":"\w+"/, '"buster":"0"').replaceAll('"study"', '"trial"'),
  ],
])('opens the diary although the query cache %s', async (_description, changeValue) => {
  const cacheKey = `user/${USER.id}/cache/queries`;
  const phone = await renderApp(DIARY_OF_60_DAYS);
  await advanceTime(1000);
  const unusableValue = changeValue(phone.storage.values.get(cacheKey));
  phone.storage.values.set(cacheKey, unusableValue);
  phone.apiTransport.mode = 'unreachable';
  // The persister logs a discarded cache outside production.
  const consoleSpies = ['error', 'warn'].map((name) =>
    jest.spyOn(console, name).mockImplementation(),
  );

  await restartApp(phone);
  consoleSpies.forEach((spy) => spy.mockRestore());

  expect(screen.getByText('60 days logged')).toBeOnTheScreen();
  expect(phone.storage.values.get(cacheKey)).not.toBe(unusableValue);
});

test('stores nothing for a response that arrives after the app was unmounted', async () => {
  const upload = { id: 'upload', createdAt: '2027-03-10T09:00:00Z', hasFailed: false };
  const phone = await createPhone({
    data: { uploads: [{ ...upload, kind: 'withdrawal', consentKind: 'study', textVersion: '1' }] },
  });
  phone.apiTransport.mode = 'delay';
  await launchApp(phone);
  const valuesBefore = new Map(phone.storage.values);

  screen.unmount();
  await advanceTime(60_000);

  expect(listRequests(phone, 'POST /study/withdraw')).toHaveLength(1);
  expect(phone.storage.values).toEqual(valuesBefore);
});
