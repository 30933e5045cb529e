import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  resumeApp,
  setOnline,
} from '@test/app';
import { createFaqItem, createGem, serveContent } from '@test/content';
import { createPhone, listRequests, parseWallClock } from '@test/phone';
import { screen } from '@testing-library/react-native';

const ALL_RETRIES_MS = 10_000;

let phone;

beforeEach(async () => {
  phone = await createPhone();
  serveContent(phone, 'faq', [createFaqItem(1)]);
  serveContent(phone, 'gems', [createGem(1, 'Cached tip')]);
  await launchApp(phone);
  await advanceTime(1000);
});

test('keeps the FAQ for a year offline, although Learn was never opened', async () => {
  await setOnline(phone, false);
  jest.setSystemTime(parseWallClock('2028-03-10 12:00', 'Europe/Berlin'));

  await restartApp(phone);
  await openTab('Learn');

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('keeps content after a failed refresh and a restart', async () => {
  phone.apiTransport.mode = 'refuse';
  await restartApp(phone);
  await advanceTime(ALL_RETRIES_MS);

  await restartApp(phone);

  expect(screen.getByText('Cached tip')).toBeOnTheScreen();
});

test('shows cached content while the refresh is pending', async () => {
  phone.apiTransport.mode = 'timeout';

  await restartApp(phone);
  await openTab('Learn');

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('keeps content when the language changes offline', async () => {
  await setOnline(phone, false);
  phone.deviceLocale.languageTags = ['de-DE'];

  await restartApp(phone);

  expect(screen.getByText('Cached tip')).toBeOnTheScreen();
});

test('requests Gems with the current language as the only parameter', async () => {
  phone.deviceLocale.languageTags = ['de-DE'];

  await restartApp(phone);

  expect(listRequests(phone, 'GET /content/gems').at(-1).query).toEqual({ locale: 'de' });
});

test('refreshes stale content when the app resumes', async () => {
  serveContent(phone, 'gems', [createGem(1, 'Edited tip')]);

  await resumeApp(phone, '2027-03-10 13:00');

  expect(screen.getByText('Edited tip')).toBeOnTheScreen();
});

test('does not request fresh content again when Learn opens', async () => {
  await openTab('Learn');

  expect(listRequests(phone, 'GET /content/faq')).toHaveLength(1);
});

test('does not rewrite the cache for a diary entry', async () => {
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await pressControl('radio', 'Spotting');
  await advanceTime(1000);

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
  expect(writtenKeys).toEqual([expect.stringContaining('/diary/')]);
});

test('does not rewrite the cache at a launch with unchanged content', async () => {
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await restartApp(phone);
  await advanceTime(1000);

  expect(setMany).not.toHaveBeenCalled();
});
