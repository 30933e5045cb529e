import * as v from '@badrap/valita';

import { type DateRange, isDateInRange } from '@/domain/localDate';
import { findNicknameError } from '@/domain/profileForm';
import { diaryEntrySchema } from '@/storage/schemas/diary';
import { predictionSchema } from '@/storage/schemas/prediction';
import { createEnumSchema, timestampSchema } from '@/storage/schemas/primitives';
import { profileSchema } from '@/storage/schemas/profile';
import { reminderSchema } from '@/storage/schemas/reminder';
import { settingsSchema } from '@/storage/schemas/settings';

import { type Backup, PORTABLE_PROMPTS } from './backupFormat';

// The storage schemas validate what the app wrote. A file can hold anything, so the assertions
// below bound every value that those schemas leave unbounded.

const DATE_LIMITS: DateRange = { startDate: '2000-01-01', endDate: '2099-12-31' };
const MAX_IDENTIFIER_LENGTH = 64;

/** Accepts the phone's milliseconds, and the server's microseconds and zone offset. */
function isIsoTimestamp(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/.test(text);
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const backupProfileSchema = profileSchema
  .assert(({ nickname }) => findNicknameError(nickname) === undefined, { path: ['nickname'] })
  .assert(
    ({ placementDate }) => placementDate === null || isDateInRange(placementDate, DATE_LIMITS),
    {
      path: ['placementDate'],
    },
  );

const backupPredictionSchema = predictionSchema
  .assert(({ requestedAt }) => isIsoTimestamp(requestedAt), { path: ['requestedAt'] })
  .assert(({ algorithmVersion }) => algorithmVersion.length <= MAX_IDENTIFIER_LENGTH, {
    path: ['algorithmVersion'],
  });

const backupReminderSchema = reminderSchema
  .assert(({ id }) => id.length <= MAX_IDENTIFIER_LENGTH, { path: ['id'] })
  .assert(({ title }) => title.trim() !== '', { path: ['title'] });

const backupEntrySchema = diaryEntrySchema
  .assert(({ date }) => isDateInRange(date, DATE_LIMITS), { path: ['date'] })
  .assert(({ updatedAt }) => isIsoTimestamp(updatedAt), { path: ['updatedAt'] });

export const backupSchema: v.Type<Backup> = v.object({
  exportedAt: timestampSchema.assert(isIsoTimestamp),
  profile: backupProfileSchema,
  settings: settingsSchema,
  dismissedPrompts: v.array(createEnumSchema(PORTABLE_PROMPTS)),
  prediction: backupPredictionSchema.nullable(),
  reminders: v.array(backupReminderSchema).assert(hasUniqueIds, { path: ['id'] }),
  entries: v.array(backupEntrySchema),
});
