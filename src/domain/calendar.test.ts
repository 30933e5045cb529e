import { createDiary } from '@test/factories';

import { getMonthLimits, listCalendarWeeks } from './calendar';

test('lays out August 2027 in six weeks that start on Monday', () => {
  const weeks = listCalendarWeeks('2027-08', 1);

  expect([weeks.length, weeks[0][6], weeks[5][1]]).toEqual([6, '2027-08-01', '2027-08-31']);
});

test('lays out August 2027 in five weeks that start on Sunday', () => {
  const weeks = listCalendarWeeks('2027-08', 0);

  expect([weeks.length, weeks[0][0], weeks[4][2]]).toEqual([5, '2027-08-01', '2027-08-31']);
});

test('gives February 29 days in a leap year', () => {
  expect(
    listCalendarWeeks('2028-02', 1)
      .flat()
      .filter((date) => date.startsWith('2028-02')),
  ).toHaveLength(29);
});

test('reaches entries from before the placement date', () => {
  const limits = getMonthLimits(createDiary({ '2026-11-05': 'none' }), '2027-01-01', '2027-03-10');

  expect(limits).toEqual({ firstMonthKey: '2026-11', lastMonthKey: '2027-03' });
});
