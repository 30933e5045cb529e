import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from '@/api/queryKeys';
import { pollPrediction, subscribeToPredictionUpdates } from '@/services/prediction';

import { useUserSession } from './useServices';

const POLL_INTERVAL_MS = 2000;

function useRequestQueryOptions() {
  const session = useUserSession();
  const requestId = useStore(session.dataStore.saved, (data) => data.predictionRequestId);
  return queryOptions({
    queryKey: queryKeys.getPredictionKey(requestId),
    queryFn: () => pollPrediction(session),
    enabled: requestId !== null,
  });
}

/** Polls the open prediction request on any screen. The socket only triggers a poll early. */
export function usePredictionDelivery(): void {
  const session = useUserSession();
  const { data, isError, refetch } = useQuery({
    ...useRequestQueryOptions(),
    refetchInterval: ({ state }) =>
      state.data === 'pending' && state.status !== 'error' && POLL_INTERVAL_MS,
  });
  const isPending = data === 'pending' && !isError;
  useEffect(
    () => (isPending ? subscribeToPredictionUpdates(session, () => void refetch()) : undefined),
    [isPending, refetch, session],
  );
}

/** Returns the status of the open prediction request, or `null` if there is none. */
export function usePredictionRequestStatus(): 'pending' | 'failed' | null {
  const options = useRequestQueryOptions();
  const { data, isError } = useQuery({ ...options, enabled: false });
  if (!options.enabled) {
    return null;
  }
  return isError || data === 'failed' ? 'failed' : 'pending';
}
