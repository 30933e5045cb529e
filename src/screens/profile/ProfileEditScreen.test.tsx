import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@test/app';
import { createDiary, createPrediction, createProfile } from '@test/factories';
import { createPhone, readStoredData } from '@test/phone';

const DIARY = createDiary({
  '2027-01-01': 'bleeding',
  '2027-01-02': 'spotting',
  '2027-01-03': 'none',
});

async function renderProfileEdit(data = {}) {
  const phone = await renderApp({
    now: '2027-04-05 12:00',
    data: { profile: createProfile(), diary: DIARY, ...data },
  });
  await openTab('Profile');
  await pressButton('Edit profile');
  return phone;
}

test('shows the saved values on Profile', async () => {
  await renderProfileEdit();
  await enterText('Nickname', 'Livia');
  await pickValue('Placement date', '2026-12-24');
  await pressControl('radio', /^13.5 mg/);

  await pressButton('Save');

  expect(screen.getByText('Livia')).toBeOnTheScreen();
  expect(screen.getByText('Placed on 24 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByText('13.5 mg, up to 3 years')).toBeOnTheScreen();
});

test.each([
  ['2027-01-02', /^1 entry falls before this date/],
  ['2027-01-03', /^2 entries fall before this date/],
])('says how many entries fall before %s', async (date, expectedNotice) => {
  await renderProfileEdit();

  await pickValue('Placement date', date);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test('keeps the entries before a new date', async () => {
  const phone = await renderProfileEdit();
  await pickValue('Placement date', '2027-02-01');

  await pressButton('Save');

  expect(await readStoredData(phone)).toMatchObject({
    profile: { placementDate: '2027-02-01' },
    diary: DIARY,
  });
});

test('keeps the entries when the date is removed', async () => {
  const phone = await renderProfileEdit();
  await pressControl('checkbox', 'Not placed yet');

  await pressButton('Save');

  expect(await readStoredData(phone)).toMatchObject({
    profile: { placementDate: null },
    diary: DIARY,
  });
});

test('saves a nickname beside a stored date that is older than 5 years', async () => {
  const phone = await renderProfileEdit({
    profile: createProfile({ placementDate: '2020-01-01' }),
  });
  await enterText('Nickname', 'Livia');

  await pressButton('Save');

  expect((await readStoredData(phone)).profile.nickname).toBe('Livia');
});

test('keeps the typed values when storage rejects them', async () => {
  const phone = await renderProfileEdit();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await enterText('Nickname', 'Livia');

  await pressButton('Save');

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Livia');
});

test('asks before discarding changes', async () => {
  await renderProfileEdit();
  await enterText('Nickname', 'Livia');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with a prediction', () => {
  test('warns before storing a change that hides it', async () => {
    const phone = await renderProfileEdit({ prediction: createPrediction() });
    await pressControl('radio', /^13.5 mg/);

    await pressButton('Save');

    expect(screen.getByText(/prediction will no longer be shown/)).toBeOnTheScreen();
    expect((await readStoredData(phone)).profile).toEqual(createProfile());
  });

  test('stores the change after the confirmation', async () => {
    const phone = await renderProfileEdit({ prediction: createPrediction() });
    await pickValue('Placement date', '2027-01-02');
    await pressButton('Save');

    await pressButton('Save changes');

    expect((await readStoredData(phone)).profile.placementDate).toBe('2027-01-02');
  });

  test('stores a new nickname without a warning', async () => {
    const phone = await renderProfileEdit({ prediction: createPrediction() });
    await enterText('Nickname', 'Livia');

    await pressButton('Save');

    expect((await readStoredData(phone)).profile.nickname).toBe('Livia');
  });
});

test('warns a study participant before a change ends her participation', async () => {
  const { placementDate, deviceType } = createProfile();
  const phone = await createPhone({
    now: '2027-04-05 12:00',
    data: { profile: createProfile(), study: { placementDate, deviceType, syncedLevels: {} } },
  });
  phone.apiTransport.mode = 'unreachable';
  await launchApp(phone);
  await openTab('Profile');
  await pressButton('Edit profile');
  await pickValue('Placement date', '2027-01-02');

  await pressButton('Save');

  expect(screen.getByText(/ends your part in the study/)).toBeOnTheScreen();
  expect((await readStoredData(phone)).profile).toEqual(createProfile());
});
