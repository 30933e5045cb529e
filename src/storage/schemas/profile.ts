import * as v from '@badrap/valita';

import { DEVICE_TYPES, NICKNAME_MAX_LENGTH, type Profile } from '@/domain/profile';

import { createEnumSchema, createTextSchema, localDateSchema } from './primitives';

export const placementShape = {
  placementDate: localDateSchema,
  deviceType: createEnumSchema(DEVICE_TYPES),
};

export const profileSchema: v.Type<Profile> = v.object({
  nickname: createTextSchema(NICKNAME_MAX_LENGTH),
  placementDate: localDateSchema.nullable(),
  deviceType: createEnumSchema(DEVICE_TYPES),
});
