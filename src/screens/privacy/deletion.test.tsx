import { screen } from '@testing-library/react-native';

import { EMPTY_USER_DATA } from '@/storage/userData';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/app';
import { refuseRoute } from '@test/fakeServer';
import { createPhone, readStoredData, USER } from '@test/phone';

async function openSheet() {
  await openTab('Profile');
  await pressButton('Delete my data');
}

async function renderSheet() {
  const phone = await renderApp({ entryCount: 30 });
  await openSheet();
  return phone;
}

async function confirmDeletion(label = 'Delete everything') {
  await pressControl('checkbox', /cannot be undone/);
  await pressButton(label);
}

test('says what is removed and when', async () => {
  await renderSheet();

  expect(screen.getByText('From this phone: at once')).toBeOnTheScreen();
  expect(screen.getByText('From the server: within 30 days')).toBeOnTheScreen();
});

test('opens the export without deleting anything', async () => {
  const phone = await renderSheet();
  const expectedData = await readStoredData(phone);

  await pressButton('Export my diary first');

  expect(screen.getByRole('heading', { name: /^Export/ })).toBeOnTheScreen();
  expect(await readStoredData(phone)).toEqual(expectedData);
});

test('requires the acknowledgement', async () => {
  await renderSheet();

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('signs out and confirms the deletion', async () => {
  await renderSheet();

  await confirmDeletion();

  expect(screen.getByText('Your account is closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Access code')).toBeOnTheScreen();
});

test('writes no cache after the wipe', async () => {
  const phone = await renderSheet();

  await confirmDeletion();
  await advanceTime(10_000);

  expect([...phone.storage.values.keys()].join()).not.toContain(USER.id);
});

test('says that the request is waiting until the connection returns', async () => {
  const phone = await renderSheet();
  await setOnline(phone, false);
  await confirmDeletion();
  await restartApp(phone);
  expect(screen.getByText('Your deletion request is waiting')).toBeOnTheScreen();

  await setOnline(phone, true);

  expect(screen.getByText('Your account is closed')).toBeOnTheScreen();
});

test('shows a refusal', async () => {
  const phone = await renderSheet();
  refuseRoute(phone, 'POST /deletion', 401);

  await confirmDeletion();

  expect(screen.getByText('Your account has not been deleted')).toBeOnTheScreen();
});

test('shows an error in the sheet if the deletion cannot start', async () => {
  const phone = await renderSheet();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await confirmDeletion();

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
});

test('offers to repeat a wipe that failed', async () => {
  const phone = await renderSheet();
  jest.spyOn(phone.storage, 'removeMany').mockRejectedValueOnce(new Error('Disk full'));
  await confirmDeletion();
  expect(screen.getByText('Deletion is not finished')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await readStoredData(phone)).toEqual(EMPTY_USER_DATA);
});

test('wipes the phone without a token and says that the account remains', async () => {
  const phone = await createPhone({ entryCount: 30 });
  await phone.tokenStore.deleteToken('session');
  await launchApp(phone);
  await pressButton('Continue with my diary');
  await openSheet();

  await confirmDeletion('Delete from this phone only');

  expect(await readStoredData(phone)).toEqual(EMPTY_USER_DATA);
  expect(screen.getByText('Your account has not been deleted')).toBeOnTheScreen();
});
