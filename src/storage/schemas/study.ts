import * as v from '@badrap/valita';

import { LEVELS } from '@/domain/diary';
import { DEVICE_TYPES } from '@/domain/profile';
import type { Participation } from '@/domain/study';

import { createEnumSchema, localDateSchema, timestampSchema } from './primitives';

export const placementShape = {
  placementDate: localDateSchema,
  deviceType: createEnumSchema(DEVICE_TYPES),
};

export const participationSchema: v.Type<Participation> = v.object({
  ...placementShape,
  joinedAt: timestampSchema.optional(),
  syncedLevels: v.record(createEnumSchema(LEVELS)),
});
