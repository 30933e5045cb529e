import { createDiary } from '@test/factories';

import { listReferencePeriods } from './referencePeriods';

const PLACEMENT_DATE = '2027-01-01';

test.each([
  ['days 1 to 89', '2027-01-01', '2027-03-30', []],
  ['days 1 to 90', '2027-01-01', '2027-03-31', [1]],
  ['days 2 to 179', '2027-01-02', '2027-06-28', []],
  ['days 2 to 180', '2027-01-02', '2027-06-29', [91]],
  ['days 91 to 275', '2027-04-01', '2027-10-02', [91, 181]],
])('lists only the complete periods of %s', (_days, startDate, endDate, expectedFirstDays) => {
  const periods = listReferencePeriods({}, PLACEMENT_DATE, { startDate, endDate });

  expect(periods.map((period) => period.firstDayNumber)).toEqual(expectedFirstDays);
});

test('cuts an episode at the boundary between two periods', () => {
  const diary = createDiary({
    '2027-03-30': 'bleeding',
    '2027-03-31': 'bleeding',
    '2027-04-01': 'spotting',
  });

  const periods = listReferencePeriods(diary, PLACEMENT_DATE, {
    startDate: PLACEMENT_DATE,
    endDate: '2027-06-29',
  });

  expect(periods.map(({ pattern }) => pattern.longestEpisodeDayCount.min)).toEqual([2, 1]);
});
