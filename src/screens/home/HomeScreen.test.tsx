import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '@test/app';
import { createDiary, createProfile } from '@test/factories';
import { readStoredData } from '@test/phone';
import { screen } from '@testing-library/react-native';

import { listAllEntries } from '@/domain/diary';

async function readStoredLevels(phone) {
  const entries = listAllEntries((await readStoredData(phone)).diary);
  return Object.fromEntries(entries.map(({ date, level }) => [date, level]));
}

function renderWithPlacement(placementDate, options = {}) {
  return renderApp({
    ...options,
    data: { profile: createProfile({ placementDate }), ...options.data },
  });
}

test.each([
  ['2027-03-01', '2027-03-10 12:00', 'Day 10 of 90'],
  ['2027-01-01', '2027-03-31 00:30', 'Day 90 of 90'],
  ['2027-08-04', '2027-10-31 23:30', 'Day 89 of 90'],
  ['2027-01-01', '2027-04-22 12:00', 'Day 112'],
])('with a placement on %s, the counter at %s reads %s', async (placementDate, now, expected) => {
  await renderWithPlacement(placementDate, { now });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['America/Los_Angeles', '2027-02-10 23:30'],
  ['Pacific/Auckland', '2027-02-10 00:30'],
])('one tap stores the local date in %s at %s', async (timeZone, now) => {
  const phone = await renderWithPlacement('2027-02-01', { timeZone, now });

  await pressControl('radio', 'Spotting');

  expect(await readStoredLevels(phone)).toEqual({ '2027-02-10': 'spotting' });
});

describe.each([
  ['while the app stays open', () => advanceTime(3 * 60_000)],
  ['in the background', (phone) => resumeApp(phone, '2027-05-31 07:00')],
])('when midnight passes %s', (_description, passMidnight) => {
  async function logBeforeMidnight() {
    const phone = await renderWithPlacement('2027-05-01', { now: '2027-05-30 23:58' });
    await pressControl('radio', 'Spotting');
    await passMidnight(phone);
    return phone;
  }

  test('no level is selected for the new day', async () => {
    await logBeforeMidnight();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('the next tap logs the new day', async () => {
    const phone = await logBeforeMidnight();

    await pressControl('radio', 'Bleeding');

    expect(await readStoredLevels(phone)).toEqual({
      '2027-05-30': 'spotting',
      '2027-05-31': 'bleeding',
    });
  });
});

test('shows the entry of the earlier date after travel across the date line', async () => {
  const diary = createDiary({ '2027-02-10': 'spotting', '2027-02-11': 'bleeding' });
  const phone = await renderWithPlacement('2027-02-01', {
    timeZone: 'Pacific/Auckland',
    now: '2027-02-11 18:00',
    data: { diary },
  });

  phone.clock.timeZone = 'Pacific/Honolulu';
  await restartApp(phone);

  expect(screen.getByRole('radio', { name: 'Spotting' })).toBeChecked();
});

describe('when storage rejects a quick log', () => {
  beforeEach(async () => {
    const phone = await renderApp();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('disk full'));
    await pressControl('radio', 'Spotting');
  });

  test('the user is told', () => {
    expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  });

  test('the selection is rolled back', () => {
    expect(screen.getByRole('radio', { name: 'Spotting' })).not.toBeChecked();
  });
});

test('opens the note of today after a quick log', async () => {
  await renderApp();
  await pressControl('radio', 'None');

  await pressButton('Add a note');

  expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
});

test('does not count today as a missed day', async () => {
  await renderApp({ dayNumber: 34, entryCount: 33 });

  expect(screen.queryByText(/not recorded/)).toBeNull();
});

test('shows how to prepare before placement', async () => {
  await renderWithPlacement(null);

  expect(screen.getByText('How to prepare')).toBeOnTheScreen();
});

test('offers the appointment as a reminder before placement', async () => {
  await renderWithPlacement(null);

  await pressButton(/^Add your appointment/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Placement appointment');
});
