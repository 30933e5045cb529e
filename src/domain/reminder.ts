import type { LocalDate } from './localDate';
import type { LocalTime } from './timeZone';

export const REPEAT_RULES = ['none', 'm6', 'm12'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

export const REMINDER_TITLE_MAX_LENGTH = 80;

export interface Reminder {
  id: string;
  title: string;
  /** Every occurrence is computed from this date. */
  firstDueDate: LocalDate;
  /** Wall-clock time in whichever zone the phone is in. */
  time: LocalTime;
  repeat: RepeatRule;
}
