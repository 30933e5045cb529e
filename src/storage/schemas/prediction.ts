import * as v from '@badrap/valita';

import { BLEEDING_PROFILES, FORECAST_WINDOW_COUNT, type Prediction } from '@/domain/prediction';
import { WINDOW_LENGTH_DAYS } from '@/domain/windows';

import { createEnumSchema, timestampSchema } from './primitives';
import { placementShape } from './profile';

const dayCountSchema = v
  .number()
  .assert(
    (dayCount) => Number.isInteger(dayCount) && dayCount >= 0 && dayCount <= WINDOW_LENGTH_DAYS,
    `expected an integer from 0 to ${WINDOW_LENGTH_DAYS}`,
  );

const estimateSchema = v
  .object({
    expectedDayCount: dayCountSchema,
    lowerBound: dayCountSchema,
    upperBound: dayCountSchema,
  })
  .assert(
    ({ expectedDayCount, lowerBound, upperBound }) =>
      lowerBound <= expectedDayCount && expectedDayCount <= upperBound,
    'expected expectedDayCount between lowerBound and upperBound',
  );

export const predictionSchema: v.Type<Prediction> = v.object({
  ...placementShape,
  requestedAt: timestampSchema,
  algorithmVersion: v.string(),
  bleedingProfile: createEnumSchema(BLEEDING_PROFILES),
  estimates: v
    .array(estimateSchema)
    .assert(
      (estimates) => estimates.length === FORECAST_WINDOW_COUNT,
      `expected ${FORECAST_WINDOW_COUNT} estimates`,
    ),
});
