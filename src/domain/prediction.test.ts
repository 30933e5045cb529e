import { createEntry, createPrediction, createProfile } from '@test/factories';

import { upsertEntries } from './diary';
import { addDays } from './localDate';
import { getActivePrediction, getCheckAdviceDayCount, listForecastWindows } from './prediction';

function listSpottingEntries(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    createEntry(addDays(startDate, index), 'spotting'),
  );
}

test('the forecast covers days 91 to 270', () => {
  const windows = listForecastWindows(createPrediction());

  expect([windows[0].startDate, windows[5].endDate]).toEqual(['2027-04-01', '2027-09-27']);
});

test.each([
  { placementDate: '2027-01-02' },
  { placementDate: null },
  { deviceType: 'supported_b' },
])('a prediction is inactive after the change %j', (change) => {
  expect(getActivePrediction(createPrediction(), createProfile(change))).toBeNull();
});

test('a prediction stays active after a change of nickname', () => {
  expect(getActivePrediction(createPrediction(), createProfile({ nickname: 'Livia' }))).toEqual(
    createPrediction(),
  );
});

test.each([
  [3, 7, null],
  [3, 8, 8],
  [20, 14, null],
  [20, 15, 15],
])(
  'with %i days in window 2 and %i in window 3, the check advice is %p',
  (secondCount, thirdCount, expected) => {
    const diary = upsertEntries({}, [
      ...listSpottingEntries('2027-01-31', secondCount),
      ...listSpottingEntries('2027-03-02', thirdCount),
    ]);

    expect(getCheckAdviceDayCount(diary, '2027-01-01')).toBe(expected);
  },
);
