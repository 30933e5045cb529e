import { openTab, pressButton, pressControl, renderApp, setWindowSize } from '@test/app';
import { createDiary, createPrediction, createProfile } from '@test/factories';
import { screen, within } from '@testing-library/react-native';

async function openDiary(options?, view = 'Calendar') {
  await renderApp(options);
  await openTab('Diary');
  await openTab(view);
}

const UNLOCKED = {
  now: '2027-04-05 12:00',
  dayNumber: 95,
  entryCount: 95,
  data: { prediction: createPrediction() },
};

test.each([
  'Monday 8 March 2027, none',
  'Tuesday 9 March 2027, spotting',
  'Wednesday 10 March 2027, bleeding',
  'Thursday 11 March 2027, not recorded',
])('a cell announces "%s"', async (name) => {
  const diary = createDiary({
    '2027-03-08': 'none',
    '2027-03-09': 'spotting',
    '2027-03-10': 'bleeding',
  });
  await openDiary({ now: '2027-03-12 12:00', data: { diary } });

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test.each([
  ['tomorrow', 'Thursday 11 March 2027'],
  ['the day before placement', 'Friday 5 March 2027'],
])('disables %s', async (_description, name) => {
  await openDiary({ dayNumber: 5 });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each(['Calendar', 'Table', 'Graph'])(
  '%s shows the empty state without entries',
  async (view) => {
    await openDiary({}, view);

    expect(screen.getByText('No entries yet – log today from Home.')).toBeOnTheScreen();
  },
);

test.each([
  ['en-GB', 'MTWTFSS'],
  ['en-US', 'SMTWTFS'],
])('in %s the weekday headers are %s', async (languageTag, expectedInitials) => {
  await openDiary({ languageTag });

  const headers = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

  expect(headers.map(({ props }) => props.children).join('')).toBe(expectedInitials);
});

test('reaches any month of a long diary in two taps', async () => {
  await openDiary({ dayNumber: 1500 });

  await pressButton(/Go to month/);
  await pressControl('radio', 'May 2023');

  expect(screen.getByRole('button', { name: /^Monday 1 May 2023/ })).toBeOnTheScreen();
});

test('the table counts only the elapsed days of the current window', async () => {
  await openDiary(
    { dayNumber: 10, data: { diary: createDiary({ '2027-03-10': 'spotting' }) } },
    'Table',
  );

  expect(
    screen.getByLabelText(/^Days 1–30: 0 bleeding, 1 spotting, 9 not recorded/),
  ).toBeOnTheScreen();
});

test('the table leaves out entries from before the placement date', async () => {
  const data = {
    profile: createProfile({ placementDate: '2027-03-10' }),
    diary: createDiary({ '2027-03-09': 'bleeding' }),
  };
  await openDiary({ data }, 'Table');

  expect(screen.getByLabelText(/^Days 1–30: 0 bleeding/)).toBeOnTheScreen();
});

test('the table of a long diary reveals its earlier rows', async () => {
  await openDiary({ dayNumber: 400, entryCount: 400 }, 'Table');

  await pressButton('Show earlier days');

  expect(screen.getByText('Days 1–30')).toBeOnTheScreen();
});

test('the table has a forecast row for a future window', async () => {
  await openDiary(UNLOCKED, 'Table');

  expect(
    screen.getByLabelText(/^Days 241–270: Prediction about 3 days, likely 0–8/),
  ).toBeOnTheScreen();
});

test('the graph has six hatched windows after the unlock', async () => {
  await openDiary(UNLOCKED, 'Graph');

  expect(within(screen.getByRole('figure')).getAllByTestId('hatched-bar')).toHaveLength(6);
});

test('a narrow table shows each range without "Days"', async () => {
  setWindowSize({ width: 320 });

  await openDiary({ dayNumber: 130, entryCount: 130 }, 'Table');

  expect(screen.getByText('121–150')).toBeOnTheScreen();
});

test.each([
  [270, '2027-09-27 12:00', /^Your prediction is ready/],
  [271, '2027-09-28 12:00', /^Your earlier prediction/],
])('on day %i the prediction row has the right tense', async (dayNumber, now, name) => {
  await openDiary({ ...UNLOCKED, dayNumber, now });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the graph has a text alternative', async () => {
  await openDiary({ dayNumber: 1, entryCount: 1 }, 'Graph');

  expect(screen.getByRole('figure')).toHaveAccessibleName(/Days 1–30: 1 bleeding, 0 spotting/);
});
