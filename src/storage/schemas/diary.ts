import * as v from '@badrap/valita';

import { type DiaryEntry, LEVELS, NOTE_MAX_LENGTH } from '@/domain/diary';

import { createEnumSchema, createTextSchema, localDateSchema, timestampSchema } from './primitives';

export const diaryEntrySchema: v.Type<DiaryEntry> = v.object({
  date: localDateSchema,
  level: createEnumSchema(LEVELS),
  note: createTextSchema(NOTE_MAX_LENGTH),
  updatedAt: timestampSchema,
});
