import * as v from '@badrap/valita';

import { isDateInRange } from '@/domain/localDate';
import {
  type Reminder,
  REMINDER_DATE_LIMITS,
  REMINDER_TITLE_MAX_LENGTH,
  REPEAT_RULES,
  SUGGESTION_KINDS,
} from '@/domain/reminder';

import { createEnumSchema, createTextSchema, localDateSchema, localTimeSchema } from './primitives';

export const reminderSchema: v.Type<Reminder> = v.object({
  id: v.string(),
  title: createTextSchema(REMINDER_TITLE_MAX_LENGTH),
  firstDueDate: localDateSchema.assert(
    (date) => isDateInRange(date, REMINDER_DATE_LIMITS),
    `expected a date from ${REMINDER_DATE_LIMITS.startDate} to ${REMINDER_DATE_LIMITS.endDate}`,
  ),
  time: localTimeSchema,
  repeat: createEnumSchema(REPEAT_RULES),
  suggestion: createEnumSchema(SUGGESTION_KINDS).optional(),
});
