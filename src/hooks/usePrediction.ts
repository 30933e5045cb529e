import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { BASELINE_DAY_COUNT, getDayNumber } from '@/domain/dayNumber';
import { type Eligibility, getEligibility, REQUIRED_ENTRY_COUNT } from '@/domain/eligibility';
import { LAST_FORECAST_DAY, type Prediction } from '@/domain/prediction';
import type { PlacedProfile } from '@/domain/profile';
import { retryPrediction, unlockPrediction } from '@/services/prediction';

import { useToday } from './useDeviceState';
import { usePredictionRequestStatus } from './usePredictionDelivery';
import { useUserSession } from './useServices';
import { useActivePrediction, useDiary } from './useUserData';

type PredictionState =
  | { status: 'unlocked'; prediction: Prediction }
  | { status: 'locked' | 'eligible' | 'pending' | 'failed'; eligibility: Eligibility };

export function usePredictionState(profile: PlacedProfile): PredictionState {
  const prediction = useActivePrediction();
  const requestStatus = usePredictionRequestStatus();
  const eligibility = getEligibility(useDiary(), profile, useToday());
  if (prediction) {
    return { status: 'unlocked', prediction };
  }
  return { status: eligibility.isEligible ? (requestStatus ?? 'eligible') : 'locked', eligibility };
}

/** Returns the state of the prediction in a few words, naming the first unmet condition. */
export function usePredictionSummary(profile: PlacedProfile): string {
  const { t } = useTranslation();
  const state = usePredictionState(profile);
  const isForecastPast = getDayNumber(profile.placementDate, useToday()) > LAST_FORECAST_DAY;
  if (state.status === 'unlocked' && isForecastPast) {
    return t('prediction.status.past');
  }
  if (state.status !== 'locked') {
    return t(`prediction.status.${state.status}`);
  }
  const { hasSupportedDevice, hasCompletedBaseline, dayNumber, baselineEntryCount } =
    state.eligibility;
  if (!hasSupportedDevice) {
    return t('prediction.status.unsupported');
  }
  return hasCompletedBaseline
    ? t('prediction.status.missingEntries', { count: REQUIRED_ENTRY_COUNT - baselineEntryCount })
    : t('prediction.status.waiting', { count: BASELINE_DAY_COUNT - dayNumber });
}

/** All attempts of one mounted consent sheet share an id, so a retry adds no consent record. */
export function usePredictionUnlock() {
  const session = useUserSession();
  const [consentId] = useState(() => createUuid());
  return useMutation({ mutationFn: () => unlockPrediction(session, consentId) });
}

export function usePredictionRetry() {
  const session = useUserSession();
  return useMutation({ mutationFn: () => retryPrediction(session) });
}
