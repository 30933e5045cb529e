import * as v from '@badrap/valita';

import type { Diary } from '@/domain/diary';
import { DEFAULT_SETTINGS, ONE_TIME_PROMPTS } from '@/domain/settings';

import { diaryEntrySchema } from './schemas/diary';
import { predictionSchema } from './schemas/prediction';
import { createEnumSchema, timestampSchema } from './schemas/primitives';
import { profileSchema } from './schemas/profile';
import { reminderSchema } from './schemas/reminder';
import { settingsSchema } from './schemas/settings';
import { participationSchema } from './schemas/study';
import { uploadSchema } from './schemas/upload';

const diarySchema: v.Type<Diary> = v.record(v.array(diaryEntrySchema));

export const userDataSchema = v.object({
  profile: profileSchema.nullable(),
  diary: diarySchema,
  prediction: predictionSchema.nullable(),
  /** Id of the prediction request whose result this phone has not stored yet. */
  predictionRequestId: v.string().nullable(),
  reminders: v.array(reminderSchema),
  settings: settingsSchema,
  dismissedPrompts: v.array(createEnumSchema(ONE_TIME_PROMPTS)),
  lastExportedAt: timestampSchema.nullable(),
  study: participationSchema.nullable(),
  uploads: v.array(uploadSchema),
});

/** Everything that the phone stores for one user, apart from saved reports and caches. */
export type UserData = v.Infer<typeof userDataSchema>;

export const EMPTY_USER_DATA: UserData = {
  profile: null,
  diary: {},
  prediction: null,
  predictionRequestId: null,
  reminders: [],
  settings: DEFAULT_SETTINGS,
  dismissedPrompts: [],
  lastExportedAt: null,
  study: null,
  uploads: [],
};
