import { v4 as createUuid } from 'uuid';

import { RouteError } from './routeError';
import type { FakeRoutes, Schemas } from './types';
import { requireConsent } from './users';

const FIXED_RESULT: Schemas['PredictionResult'] = {
  profile: 'P2_decreasing',
  monthly: [7, 7, 6, 5, 5, 4],
  monthly_lower_bounds: [2, 0, 0, 0, 0, 0],
  monthly_upper_bounds: [13, 12, 11, 11, 11, 11],
  algorithm_version: 'fake',
};

export const predictionRoutes: FakeRoutes = {
  'POST /predictions': ({ requireUser }) => {
    const user = requireUser();
    requireConsent(user, 'prediction');
    const { placement_date, device_type } = user.records;
    if (placement_date === null || device_type === null) {
      throw new RouteError(403, 'not_eligible');
    }
    user.records.prediction = {
      id: createUuid(),
      status: 'pending',
      requested_at: new Date().toISOString(),
      placement_date,
      device_type,
      result: null,
      bleeding_spotting_day_counts: [],
      recorded_day_counts: [],
    };
    return user.records.prediction;
  },

  'GET /predictions/current': ({ requireUser }) => {
    const { records } = requireUser();
    if (records.prediction === null) {
      throw new RouteError(404, 'not_found');
    }
    records.prediction = { ...records.prediction, status: 'ready', result: FIXED_RESULT };
    return records.prediction;
  },
};
