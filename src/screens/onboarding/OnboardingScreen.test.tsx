import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { enterText, launchApp, pickValue, pressButton, pressControl, renderApp } from '@test/app';
import { getServerRecords } from '@test/fakeServer';
import { createPhone, readStoredData } from '@test/phone';
import { describePlatform } from '@test/platform';

const NEW_USER_OPTIONS = { now: '2027-03-10 12:00', data: { profile: null } };

async function submitNickname(nickname = 'Rosa') {
  await enterText('Nickname', nickname);
  await pressButton('Continue');
}

async function submitPlacementDate(date = '2027-03-01') {
  await pickValue('Placement date', date);
  await pressButton('Continue');
}

async function submitDeviceType() {
  await pressControl('radio', /^19.5 mg/);
  await pressButton('Continue');
}

async function completeOnboarding(nickname?: string) {
  await submitNickname(nickname);
  await submitPlacementDate();
  await submitDeviceType();
}

test('stores the three answers', async () => {
  const phone = await renderApp(NEW_USER_OPTIONS);

  await completeOnboarding('  Rosa  Maria ');

  expect((await readStoredData(phone)).profile).toEqual({
    nickname: 'Rosa Maria',
    placementDate: '2027-03-01',
    deviceType: 'supported_b',
  });
});

test('opens Home with the day number', async () => {
  await renderApp(NEW_USER_OPTIONS);

  await completeOnboarding();

  expect(screen.getByText('Day 10 of 90')).toBeOnTheScreen();
});

test('sends none of the answers to the server', async () => {
  const phone = await renderApp(NEW_USER_OPTIONS);

  await completeOnboarding();

  expect(JSON.stringify(phone.apiTransport.requests)).not.toMatch(/Rosa|2027-03-01|supported_b/);
});

test('accepts a nickname of 20 emoji', async () => {
  const phone = await renderApp(NEW_USER_OPTIONS);

  await completeOnboarding('🌸'.repeat(20));

  expect((await readStoredData(phone)).profile.nickname).toBe('🌸'.repeat(20));
});

test('refuses a nickname of 21 emoji without truncating it', async () => {
  await renderApp(NEW_USER_OPTIONS);

  await submitNickname('🌸'.repeat(21));

  expect(screen.getByText('Use at most 20 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('🌸'.repeat(21));
});

test('refuses a nickname of spaces', async () => {
  await renderApp(NEW_USER_OPTIONS);

  await submitNickname('   ');

  expect(screen.getByText('Enter a nickname.')).toBeOnTheScreen();
});

test('previews the day number', async () => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname();

  await pickValue('Placement date', '2027-03-01');

  expect(screen.getByText('Today is day 10')).toBeOnTheScreen();
});

test('requires an answer about the placement', async () => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname();

  await pressButton('Continue');

  expect(screen.getByText(/^Choose a date, or tick/)).toBeOnTheScreen();
});

test.each([
  ['2027-03-11', 'Choose today or an earlier date.'],
  ['2022-03-09', 'Choose a date within the last 5 years.'],
])('refuses the placement date %s', async (date, expectedMessage) => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname();

  await submitPlacementDate(date);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('stores no date with "Not placed yet"', async () => {
  const phone = await renderApp(NEW_USER_OPTIONS);
  await submitNickname();
  await pickValue('Placement date', '2027-03-01');

  await pressControl('checkbox', 'Not placed yet');
  await pressButton('Continue');
  await submitDeviceType();

  expect((await readStoredData(phone)).profile.placementDate).toBeNull();
});

test('requires a device type', async () => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname();
  await submitPlacementDate();

  await pressButton('Continue');

  expect(screen.getByText('Choose one of these answers.')).toBeOnTheScreen();
});

test('warns that another product has no prediction', async () => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname();
  await submitPlacementDate();

  await pressControl('radio', 'Another product, or not sure');

  expect(screen.getByText(/prediction will not be available/)).toBeOnTheScreen();
});

test('opens Restore', async () => {
  await renderApp(NEW_USER_OPTIONS);

  await pressButton(/^Restore a backup/);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('keeps the answer when going back', async () => {
  await renderApp(NEW_USER_OPTIONS);
  await submitNickname('Livia');

  await pressButton('Back');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Livia');
});

describePlatform('android', () => {
  test('goes one step back on the hardware back button', async () => {
    await renderApp(NEW_USER_OPTIONS);
    await submitNickname();
    await submitPlacementDate();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('When was your coil placed?')).toBeOnTheScreen();
  });
});

test('preselects the values that the server holds, at any age', async () => {
  const phone = await createPhone(NEW_USER_OPTIONS);
  Object.assign(getServerRecords(phone), {
    placement_date: '2021-06-01',
    device_type: 'supported_a',
  });
  await launchApp(phone);

  await submitNickname();
  await pressButton('Continue');
  await pressButton('Continue');

  expect((await readStoredData(phone)).profile).toMatchObject({
    placementDate: '2021-06-01',
    deviceType: 'supported_a',
  });
});

test('keeps the answers when storage rejects them', async () => {
  const phone = await renderApp(NEW_USER_OPTIONS);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await completeOnboarding();

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^19.5 mg/ })).toBeChecked();
});
