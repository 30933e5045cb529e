import * as v from '@badrap/valita';

import { LEVELS } from '@/domain/diary';
import type { Participation } from '@/domain/study';

import { createEnumSchema, timestampSchema } from './primitives';
import { placementShape } from './profile';

export const participationSchema: v.Type<Participation> = v.object({
  ...placementShape,
  joinedAt: timestampSchema.optional(),
  syncedLevels: v.record(createEnumSchema(LEVELS)),
});
