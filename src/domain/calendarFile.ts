import type { LocalDate } from './localDate';
import { listNextDates, type Reminder, REPEAT_INTERVAL_MONTHS } from './reminder';
import type { CurrentTime } from './timeZone';

const MAX_LINE_BYTE_COUNT = 75;
const SHORTEST_MONTH_DAY_COUNT = 28;
const RECURRENCE_RULES = { none: null, m6: 'FREQ=MONTHLY;INTERVAL=6', m12: 'FREQ=YEARLY' };
const END_OF_FEBRUARY_RULE = 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1';

interface CalendarEvent {
  startDate: LocalDate;
  recurrenceRule: string | null;
}

/**
 * A recurrence rule skips a month that lacks its day, whereas a reminder moves to the month's last
 * day. A series after the 28th therefore becomes one yearly event for each of its months.
 */
function listEvents(reminder: Reminder, currentTime: CurrentTime): CalendarEvent[] {
  const { firstDueDate, repeat } = reminder;
  if (repeat === 'none' || Number(firstDueDate.slice(8)) <= SHORTEST_MONTH_DAY_COUNT) {
    return listNextDates(reminder, currentTime, 1).map((startDate) => ({
      startDate,
      recurrenceRule: RECURRENCE_RULES[repeat],
    }));
  }
  const occurrencesPerYear = 12 / REPEAT_INTERVAL_MONTHS[repeat];
  return listNextDates(reminder, currentTime, occurrencesPerYear).map((startDate) => ({
    startDate,
    recurrenceRule: startDate.slice(5, 7) === '02' ? END_OF_FEBRUARY_RULE : RECURRENCE_RULES.m12,
  }));
}

/** Encodes a TEXT value (RFC 5545, section 3.3.11), which cannot hold control characters. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

/** Folds `line` between code points (RFC 5545, section 3.1). */
function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    // A non-ASCII code point takes at most 4 bytes in UTF-8.
    const characterByteCount = character <= '~' ? 1 : 4;
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Converts an ISO 8601 date and time to the basic format, without fractional seconds. */
function toBasicFormat(dateTime: string): string {
  return dateTime.replace(/[-:]|\.\d+/g, '');
}

/**
 * Returns an iCalendar file with the future occurrences of `reminder`, titled `summary`. Its start
 * time has no zone, so that it keeps its wall-clock time as the reminder does.
 */
export function createCalendarFile(
  reminder: Reminder,
  summary: string,
  currentTime: CurrentTime,
): string {
  const eventLines = listEvents(reminder, currentTime).flatMap(
    ({ startDate, recurrenceRule }, index) => [
      'BEGIN:VEVENT',
      `UID:${escapeText(reminder.id)}-${index}`,
      `DTSTAMP:${toBasicFormat(new Date(currentTime.now).toISOString())}`,
      `DTSTART:${toBasicFormat(`${startDate}T${reminder.time}:00`)}`,
      'DURATION:PT30M',
      ...(recurrenceRule === null ? [] : [`RRULE:${recurrenceRule}`]),
      `SUMMARY:${escapeText(summary)}`,
      'CLASS:PRIVATE',
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escapeText(summary)}`,
      'TRIGGER:PT0S',
      'END:VALARM',
      'END:VEVENT',
    ],
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Ebba//Reminders//EN',
    ...eventLines,
    'END:VCALENDAR',
  ]
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}
