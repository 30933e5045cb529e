import { dateArbitrary } from '@test/arbitraries';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import fc from 'fast-check';

import {
  addDays,
  addMonths,
  getDayDifference,
  isLocalDate,
  listMonthKeys,
  toSystemDate,
} from './localDate';

test.each(['2027-02-30', '2027-02-29', '2027-13-01', '2027-1-1', '', '2027-01-01T00:00'])(
  'rejects %p as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test('accepts a leap day', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test('accepts exactly the dates that date-fns parses', () => {
  const createField = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
  const fields = fc.tuple(fc.integer({ min: 1900, max: 2400 }), createField(13), createField(32));
  fc.assert(
    fc.property(fields, (values) => {
      const text = values.join('-');
      expect(isLocalDate(text)).toBe(isValid(toSystemDate(text)));
    }),
    { numRuns: 2000 },
  );
});

test('clamps to the end of a shorter month', () => {
  expect(addMonths('2026-08-31', 6)).toBe('2027-02-28');
});

test('lists months across a year boundary', () => {
  expect(listMonthKeys({ startDate: '2026-11-30', endDate: '2027-01-01' })).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

test('counts days as date-fns does', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (start, end) => {
      expect(getDayDifference(start, end)).toBe(
        differenceInCalendarDays(toSystemDate(end), toSystemDate(start)),
      );
    }),
  );
});

test('adding the difference of two dates to the first gives the second', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (start, end) => {
      expect(addDays(start, getDayDifference(start, end))).toBe(end);
    }),
  );
});
