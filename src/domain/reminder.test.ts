import fc from 'fast-check';

import { createCurrentTime, createReminder } from '@test/reminders';

import { addDays } from './localDate';
import { findNextDate, findPreviousDate, listNextDates, partitionReminders } from './reminder';
import { toInstant } from './timeZone';

test('a series on the 31st returns to the 31st after February', () => {
  const reminder = createReminder({ firstDueDate: '2026-08-31', repeat: 'm6' });

  expect(listNextDates(reminder, createCurrentTime('2026-09-01 12:00'), 4)).toEqual([
    '2027-02-28',
    '2027-08-31',
    '2028-02-29',
    '2028-08-31',
  ]);
});

test('a yearly series on a leap day returns to it in the next leap year', () => {
  const reminder = createReminder({ firstDueDate: '2028-02-29', repeat: 'm12' });

  expect(listNextDates(reminder, createCurrentTime('2028-03-01 12:00'), 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a one-time reminder has one occurrence', () => {
  expect(listNextDates(createReminder(), createCurrentTime('2027-03-10 12:00'), 3)).toEqual([
    '2027-06-10',
  ]);
});

test.each([
  ['2027-06-10 08:59', '2027-06-10'],
  ['2027-06-10 09:00', '2027-12-10'],
])('at %s the next occurrence of a series at 09:00 is on %s', (now, expectedDate) => {
  expect(findNextDate(createReminder({ repeat: 'm6' }), createCurrentTime(now))).toBe(expectedDate);
});

test('an occurrence in the hour that daylight saving skips is due after the gap', () => {
  const reminder = createReminder({ firstDueDate: '2027-03-28', time: '02:30' });

  expect(findNextDate(reminder, createCurrentTime('2027-03-28 03:10'))).toBe('2027-03-28');
});

test('an occurrence in the hour that daylight saving repeats is not due a second time', () => {
  const reminder = createReminder({ firstDueDate: '2027-10-31', time: '02:30' });
  const now = Date.parse('2027-10-31T02:10+01:00');

  expect(
    findNextDate(reminder, { now, timeZone: 'Europe/Berlin', today: '2027-10-31' }),
  ).toBeNull();
});

test('a series that has not started has no previous occurrence', () => {
  expect(
    findPreviousDate(createReminder({ repeat: 'm6' }), createCurrentTime('2027-03-10 12:00')),
  ).toBeNull();
});

describe('partitionReminders', () => {
  const { upcoming, earlier } = partitionReminders(
    [
      createReminder({ firstDueDate: '2027-01-05' }),
      createReminder({ firstDueDate: '2026-12-01', repeat: 'm6' }),
      createReminder({ firstDueDate: '2027-04-01' }),
      createReminder({ firstDueDate: '2027-03-01' }),
    ],
    createCurrentTime('2027-03-10 12:00'),
  );

  test('orders upcoming reminders by their next occurrence', () => {
    expect(upcoming.map(({ date }) => date)).toEqual(['2027-04-01', '2027-06-01']);
  });

  test('orders earlier reminders latest first', () => {
    expect(earlier.map(({ date }) => date)).toEqual(['2027-03-01', '2027-01-05']);
  });
});

describe('any series', () => {
  const dates = fc.integer({ min: 0, max: 15_000 }).map((offset) => addDays('2020-01-01', offset));
  const times = fc.constantFrom('00:00', '02:30', '09:00', '23:59');
  const timeZones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Pacific/Auckland');
  const schedules = fc.record({
    firstDueDate: dates,
    time: times,
    repeat: fc.constantFrom('m6', 'm12'),
  });
  const currentTimes = fc
    .tuple(dates, times, timeZones)
    .map(([date, time, timeZone]) => createCurrentTime(`${date} ${time}`, timeZone));

  /** Enumerates 100 occurrences with `Date.UTC`, independently of the code under test. */
  function enumerateDates({ firstDueDate, repeat }) {
    const [year, month, day] = firstDueDate.split('-').map(Number);
    return Array.from({ length: 100 }, (_, index) => {
      const monthIndex = month - 1 + index * (repeat === 'm6' ? 6 : 12);
      const instant = Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0));
      return new Date(instant).toISOString().slice(0, 10);
    });
  }

  test('splits into previous and next occurrences at the current instant', () => {
    fc.assert(
      fc.property(schedules, currentTimes, (schedule, currentTime) => {
        const allDates = enumerateDates(schedule);
        const nextIndex = allDates.findIndex(
          (date) =>
            toInstant({ date, time: schedule.time }, currentTime.timeZone) > currentTime.now,
        );

        expect(findPreviousDate(schedule, currentTime)).toBe(allDates[nextIndex - 1] ?? null);
        expect(listNextDates(schedule, currentTime, 3)).toEqual(
          allDates.slice(nextIndex, nextIndex + 3),
        );
      }),
    );
  });
});
