import * as v from '@badrap/valita';

import { FEEDBACK_MAX_LENGTH, RATINGS } from '@/domain/feedback';
import { CONSENT_KINDS, type Upload } from '@/domain/upload';

import { createEnumSchema, createTextSchema, localDateSchema, timestampSchema } from './primitives';
import { placementShape } from './profile';

const metadataSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  hasFailed: v.boolean(),
});

export const uploadSchema: v.Type<Upload> = v.union(
  metadataSchema.extend({
    kind: v.literal('feedback'),
    textVersion: v.string(),
    rating: createEnumSchema(RATINGS),
    text: createTextSchema(FEEDBACK_MAX_LENGTH),
  }),
  metadataSchema.extend({
    kind: v.literal('studyJoin'),
    textVersion: v.string(),
    ...placementShape,
  }),
  metadataSchema.extend({
    kind: v.literal('studySync'),
    dates: v.array(localDateSchema),
    ...placementShape,
  }),
  metadataSchema.extend({
    kind: v.literal('withdrawal'),
    textVersion: v.string(),
    consentKind: createEnumSchema(CONSENT_KINDS),
  }),
);
