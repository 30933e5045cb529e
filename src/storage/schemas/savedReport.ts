import * as v from '@badrap/valita';

import { isPlaced } from '@/domain/profile';
import type { ReportMetadata } from '@/domain/report';

import { predictionSchema } from './prediction';
import { localDateSchema, timestampSchema } from './primitives';
import { profileSchema } from './profile';

const metadataSchema: v.Type<ReportMetadata> = v.object({
  creationDate: localDateSchema,
  profile: profileSchema.assert(isPlaced, 'expected a placementDate'),
  range: v.object({ startDate: localDateSchema, endDate: localDateSchema }),
  includesNotes: v.boolean(),
  prediction: predictionSchema.nullable(),
  checkAdviceDayCount: v.number().nullable(),
});

export const savedReportHeaderSchema = v.object({
  savedAt: timestampSchema,
  metadata: metadataSchema,
  /** Number of further documents, which hold the entries. */
  chunkCount: v.number(),
});

export type SavedReportHeader = v.Infer<typeof savedReportHeaderSchema>;
