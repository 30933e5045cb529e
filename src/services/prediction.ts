import { recordConsent } from '@/api/consents';
import { uploadDiary } from '@/api/diary';
import { ApiError, UnreachableError } from '@/api/errors';
import {
  createPrediction,
  fetchCurrentPrediction,
  PREDICTION_SOCKET_PATH,
  type PredictionResponse,
} from '@/api/predictions';
import { queryKeys } from '@/api/queryKeys';
import { getBaselineRange } from '@/domain/dayNumber';
import { listDayLevels } from '@/domain/diary';
import { listDates } from '@/domain/localDate';
import type { Prediction } from '@/domain/prediction';
import { isPlaced } from '@/domain/profile';

import type { UserContext } from './context';
import type { UserSession } from './userSession';

/** Change this whenever the text of the consent sheet changes its meaning. */
const PREDICTION_CONSENT_VERSION = '2027-01';

type RequestStatus = PredictionResponse['status'];

function parsePrediction({ result, ...response }: PredictionResponse): Prediction | null {
  return (
    result && {
      placementDate: response.placement_date,
      deviceType: response.device_type,
      requestedAt: response.requested_at,
      algorithmVersion: result.algorithm_version,
      bleedingProfile: result.profile,
      estimates: result.monthly.map((expectedDayCount, index) => ({
        expectedDayCount,
        lowerBound: Number(result.monthly_lower_bounds[index]),
        upperBound: Number(result.monthly_upper_bounds[index]),
      })),
    }
  );
}

function assertOnline({ deviceStore }: UserContext): void {
  if (!deviceStore.getState().isOnline) {
    throw new UnreachableError('The device is offline');
  }
}

/** Uploads date and level of days 1 to 90, and asks for a prediction from them. */
async function sendPredictionRequest({
  dataStore,
  httpClient,
  queryClient,
}: UserContext): Promise<void> {
  const { diary, profile } = dataStore.saved.getState();
  if (profile === null || !isPlaced(profile)) {
    throw new Error('A prediction request requires a placementDate');
  }
  await uploadDiary(httpClient, {
    purpose: 'prediction',
    placement_date: profile.placementDate,
    device_type: profile.deviceType,
    entries: listDayLevels(diary, listDates(getBaselineRange(profile.placementDate))),
    deleted_dates: [],
  });
  const { id } = await createPrediction(httpClient);
  // The server can answer with a request that this phone has already seen fail.
  void queryClient.resetQueries({ queryKey: queryKeys.getPredictionKey(id) });
  await dataStore.updateData(() => ({ predictionRequestId: id }));
}

/**
 * Records the consent and requests the prediction. Calls with the same `consentId` result in one
 * consent record. Offline, it sends and queues nothing.
 */
export async function unlockPrediction(session: UserSession, consentId: string): Promise<void> {
  assertOnline(session);
  // A withdrawal that arrived after this consent would revoke it.
  await session.uploadQueue.sendWithdrawals();
  await recordConsent(session.httpClient, {
    id: consentId,
    kind: 'prediction',
    granted: true,
    text_version: PREDICTION_CONSENT_VERSION,
  });
  try {
    await sendPredictionRequest(session);
  } finally {
    void session.queryClient.invalidateQueries({ queryKey: queryKeys.account });
  }
}

/** Repeats a failed request. If the consent no longer stands, the user is asked for it again. */
export async function retryPrediction(context: UserContext): Promise<void> {
  assertOnline(context);
  try {
    await sendPredictionRequest(context);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'consent_required')) {
      throw error;
    }
    await context.dataStore.updateData(() => ({ predictionRequestId: null }));
  }
}

/** Fetches the status of the open request, and stores the result once it is ready. */
export async function pollPrediction({
  dataStore,
  httpClient,
}: UserContext): Promise<RequestStatus> {
  const response = await fetchCurrentPrediction(httpClient);
  const prediction = response && parsePrediction(response);
  if (prediction) {
    await dataStore.updateData(() => ({ prediction, predictionRequestId: null }));
  }
  return response?.status ?? 'failed';
}

/** Calls `onUpdate` when the server announces a status. Returns the unsubscribe function. */
export function subscribeToPredictionUpdates(
  { dependencies, tokenManager }: UserContext,
  onUpdate: () => void,
): () => void {
  const subscription = tokenManager.getTokens().then(
    (tokens) =>
      tokens &&
      dependencies.apiTransport.openSocket({
        path: PREDICTION_SOCKET_PATH,
        firstMessage: JSON.stringify({ token: tokens.access }),
        onMessage: onUpdate,
      }),
  );
  return () => void subscription.then((closeSocket) => closeSocket?.());
}
