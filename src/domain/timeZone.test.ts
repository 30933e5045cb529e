import { dateArbitrary } from '@test/arbitraries';
import fc from 'fast-check';

import { toInstant, toLocalDateTime } from './timeZone';

test.each([
  ['2027-02-11T07:30:00Z', 'America/Los_Angeles', '2027-02-10', '23:30'],
  ['2027-02-09T11:30:00Z', 'Pacific/Auckland', '2027-02-10', '00:30'],
  ['2027-03-30T22:00:59Z', 'Europe/Berlin', '2027-03-31', '00:00'],
  ['2027-01-01T00:00:00Z', 'Asia/Kathmandu', '2027-01-01', '05:45'],
])('converts %s to the wall clock of %s', (instant, timeZone, date, time) => {
  expect(toLocalDateTime(Date.parse(instant), timeZone)).toEqual({ date, time });
});

test('moves a time that daylight saving skips forward', () => {
  expect(toInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin')).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('takes the first instant of a time that daylight saving repeats', () => {
  expect(toInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin')).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});

test('a wall-clock time survives the round trip through an instant', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'Pacific/Kiritimati',
    'Pacific/Honolulu',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom('00:00', '09:15', '23:59'),
      zones,
      (date, time, zone) => {
        expect(toLocalDateTime(toInstant({ date, time }, zone), zone)).toEqual({ date, time });
      },
    ),
  );
});
