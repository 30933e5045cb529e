import type { HttpClient } from './client';
import { hasStatus } from './errors';
import type { components } from './schema';

export type PredictionResponse = components['schemas']['Prediction'];

export const PREDICTION_SOCKET_PATH = '/ws/predictions';

export async function createPrediction(client: HttpClient): Promise<PredictionResponse> {
  const response = await client.post<PredictionResponse>('/predictions');
  return response.data;
}

/** Returns `null` if the server holds no prediction for the user. */
export async function fetchCurrentPrediction(
  client: HttpClient,
): Promise<PredictionResponse | null> {
  try {
    const response = await client.get<PredictionResponse>('/predictions/current');
    return response.data;
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}
