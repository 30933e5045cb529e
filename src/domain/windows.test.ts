import { dateArbitrary, diaryArbitrary, rangeArbitrary } from '@test/arbitraries';
import { createDiary } from '@test/factories';
import fc from 'fast-check';

import { countDays, DAY_STATES } from './diary';
import { getLaterDate } from './localDate';
import { countWindows } from './windows';

test('splits 90 days with a leap day into three windows', () => {
  const diary = createDiary({
    '2028-02-28': 'bleeding',
    '2028-02-29': 'bleeding',
    '2028-03-01': 'bleeding',
  });

  const windows = countWindows(diary, '2028-01-31', {
    startDate: '2028-01-31',
    endDate: '2028-04-29',
  });

  expect(windows).toMatchObject([
    { windowNumber: 1, startDate: '2028-01-31', endDate: '2028-02-29', counts: { bleeding: 2 } },
    { windowNumber: 2, startDate: '2028-03-01', endDate: '2028-03-30', counts: { bleeding: 1 } },
    { windowNumber: 3, startDate: '2028-03-31', endDate: '2028-04-29', counts: { bleeding: 0 } },
  ]);
});

test('does not count the future days of a window as not recorded', () => {
  const [window] = countWindows({}, '2027-01-01', {
    startDate: '2027-01-01',
    endDate: '2027-01-05',
  });

  expect(window.counts.notRecorded).toBe(5);
});

test('the windows add up to the days of the range from placement on', () => {
  fc.assert(
    fc.property(
      diaryArbitrary,
      dateArbitrary,
      rangeArbitrary,
      fc.constantFrom(...DAY_STATES),
      (diary, placementDate, range, state) => {
        const windows = countWindows(diary, placementDate, range);
        const expected = countDays(diary, {
          ...range,
          startDate: getLaterDate(range.startDate, placementDate),
        });
        expect(windows.reduce((sum, { counts }) => sum + counts[state], 0)).toBe(expected[state]);
      },
    ),
  );
});
