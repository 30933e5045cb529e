import { isDateInRange, type LocalDate } from './localDate';
import {
  findNextDate,
  isFuture,
  type Reminder,
  REMINDER_DATE_LIMITS,
  REMINDER_TITLE_MAX_LENGTH,
  type RepeatRule,
} from './reminder';
import { countCodePoints, normalizeSingleLine } from './text';
import type { CurrentTime, LocalTime } from './timeZone';

export interface ReminderFormValues {
  title: string;
  date: LocalDate;
  time: LocalTime;
  repeat: RepeatRule;
}

type ReminderFormError =
  'titleMissing' | 'titleTooLong' | 'dateOutOfRange' | 'datePast' | 'timePast';
type ReminderFormErrors = Partial<Record<keyof ReminderFormValues, ReminderFormError>>;

/** The form of a repeating reminder shows its next date, not its first. */
export function toFormValues(reminder: Reminder, currentTime: CurrentTime): ReminderFormValues {
  const { title, firstDueDate, time, repeat } = reminder;
  return { title, date: findNextDate(reminder, currentTime) ?? firstDueDate, time, repeat };
}

/**
 * Keeps `firstDueDate` unless the date or the repeat rule was edited. Otherwise renaming a series
 * of 31 August while its next date is 28 February would move the series to the 28th.
 */
export function applyFormValues(
  reminder: Reminder,
  initialValues: ReminderFormValues,
  { title, date, time, repeat }: ReminderFormValues,
): Reminder {
  const isSameSeries = date === initialValues.date && repeat === initialValues.repeat;
  return {
    ...reminder,
    title: normalizeSingleLine(title),
    firstDueDate: isSameSeries ? reminder.firstDueDate : date,
    time,
    repeat,
  };
}

/** A past date and time is valid only for a series, or if `storedReminder` already has it. */
export function validateFormValues(
  values: ReminderFormValues,
  storedReminder: Reminder | null,
  currentTime: CurrentTime,
): ReminderFormErrors {
  const errors: ReminderFormErrors = {};
  const titleLength = countCodePoints(normalizeSingleLine(values.title));
  if (titleLength === 0) {
    errors.title = 'titleMissing';
  } else if (titleLength > REMINDER_TITLE_MAX_LENGTH) {
    errors.title = 'titleTooLong';
  }

  const isDueTimeUnchanged =
    values.date === storedReminder?.firstDueDate && values.time === storedReminder.time;
  const isPast = values.repeat === 'none' && !isDueTimeUnchanged && !isFuture(values, currentTime);
  if (!isDateInRange(values.date, REMINDER_DATE_LIMITS)) {
    errors.date = 'dateOutOfRange';
  } else if (isPast && values.date < currentTime.today) {
    errors.date = 'datePast';
  } else if (isPast) {
    errors.time = 'timePast';
  }
  return errors;
}
