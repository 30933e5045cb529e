import { diaryArbitrary, rangeArbitrary } from '@test/arbitraries';
import { createDiary } from '@test/factories';
import fc from 'fast-check';

import { countDays } from './diary';
import { getBackfillRange, listMissedRuns } from './missedDays';

test('an entry ends a run', () => {
  const runs = listMissedRuns(createDiary({ '2027-01-02': 'none' }), {
    startDate: '2027-01-01',
    endDate: '2027-01-04',
  });

  expect(runs).toEqual([['2027-01-04', '2027-01-03'], ['2027-01-01']]);
});

test('a run has at most 14 days', () => {
  const runs = listMissedRuns({}, { startDate: '2027-01-01', endDate: '2027-01-30' });

  expect(runs.map((run) => run.length)).toEqual([14, 14, 2]);
});

test('the runs hold every day that is not recorded', () => {
  fc.assert(
    fc.property(diaryArbitrary, rangeArbitrary, (diary, range) => {
      expect(listMissedRuns(diary, range).flat()).toHaveLength(countDays(diary, range).notRecorded);
    }),
  );
});

test.each([
  ['recent', '2027-01-10', '2027-01-01', '2027-01-09'],
  ['recent', '2027-12-31', '2027-10-02', '2027-12-30'],
  ['baseline', '2027-12-31', '2027-01-01', '2027-03-31'],
])('the %s scope on %s is %s to %s', (scope, today, startDate, endDate) => {
  expect(getBackfillRange(scope, '2027-01-01', today)).toEqual({ startDate, endDate });
});
