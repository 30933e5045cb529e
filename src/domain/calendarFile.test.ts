import fc from 'fast-check';
import ICAL from 'ical.js';

import { createCurrentTime, createReminder } from '@test/reminders';

import { createCalendarFile } from './calendarFile';
import { listDates } from './localDate';
import { listNextDates } from './reminder';

const currentTime = createCurrentTime('2027-03-10 12:00');

function parseEvents(reminder, summary = 'Check-up') {
  const calendar = ICAL.Component.fromString(createCalendarFile(reminder, summary, currentTime));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

function expandDates(events, count) {
  return events
    .flatMap((event) => {
      const iterator = event.iterator();
      return Array.from({ length: count }, () => iterator.next().toString().slice(0, 10));
    })
    .sort()
    .slice(0, count);
}

test('starts at the wall-clock time of the reminder, without a zone', () => {
  const [event] = parseEvents(createReminder());

  expect(event.startDate.toString()).toBe('2027-06-10T09:00:00');
});

test('a one-time reminder does not recur', () => {
  const [event] = parseEvents(createReminder());

  expect(event.isRecurring()).toBe(false);
});

test('has an alarm at the start time', () => {
  const [event] = parseEvents(createReminder());

  const alarm = event.component.getFirstSubcomponent('valarm');
  expect(alarm.getFirstPropertyValue('trigger').toSeconds()).toBe(0);
});

test.each(['m6', 'm12'])(
  '%s recurs on the dates of the reminder, from any first date',
  (repeat) => {
    for (const firstDueDate of listDates({ startDate: '2024-01-01', endDate: '2024-12-31' })) {
      const reminder = createReminder({ firstDueDate, repeat });

      expect(expandDates(parseEvents(reminder), 8)).toEqual(
        listNextDates(reminder, currentTime, 8),
      );
    }
  },
);

test('the two events of a month-end series have different ids', () => {
  const events = parseEvents(createReminder({ firstDueDate: '2027-08-31', repeat: 'm6' }));

  expect(new Set(events.map(({ uid }) => uid)).size).toBe(2);
});

test.each(['Dr Ito, room 2; bring card', 'C:\\new', 'First\nEND:VEVENT\nSecond', '🌸ä'.repeat(40)])(
  'keeps the summary %j as text',
  (summary) => {
    const [event] = parseEvents(createReminder(), summary);

    expect(event.summary).toBe(summary);
  },
);

test('folds any summary into well-formed lines of at most 75 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 40, maxLength: 80 }), (summary) => {
      for (const line of createCalendarFile(createReminder(), summary, currentTime).split('\r\n')) {
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
        expect(line.isWellFormed()).toBe(true);
      }
    }),
  );
});
