import * as v from '@badrap/valita';

import { type Reminder, REMINDER_TITLE_MAX_LENGTH, REPEAT_RULES } from '@/domain/reminder';

import { createEnumSchema, createTextSchema, localDateSchema, localTimeSchema } from './primitives';

export const reminderSchema: v.Type<Reminder> = v.object({
  id: v.string(),
  title: createTextSchema(REMINDER_TITLE_MAX_LENGTH),
  firstDueDate: localDateSchema,
  time: localTimeSchema,
  repeat: createEnumSchema(REPEAT_RULES),
});
