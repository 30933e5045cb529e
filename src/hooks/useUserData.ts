import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Diary } from '@/domain/diary';
import { getActivePrediction, type Prediction } from '@/domain/prediction';
import type { Profile } from '@/domain/profile';
import type { UserData } from '@/storage/userData';
import type { UserDataUpdate } from '@/store/userDataStore';

import { useUserSession } from './useServices';

/** `selector` must return a stored reference or a primitive, never a new object. */
export function useUserData<Selection>(selector: (data: UserData) => Selection): Selection {
  return useStore(useUserSession().dataStore.optimistic, selector);
}

/** Returns a mutation that stores an update. The caller shows its `error`. */
export function useUserDataMutation() {
  const { dataStore } = useUserSession();
  return useMutation({ mutationFn: (update: UserDataUpdate) => dataStore.updateData(update) });
}

/** Reads the saved data, so that onboarding stays open if storing its answers fails. */
export function useHasProfile(): boolean {
  return useStore(useUserSession().dataStore.saved, (data) => data.profile !== null);
}

export function useProfile(): Profile {
  const profile = useUserData((data) => data.profile);
  if (profile === null) {
    throw new Error('useProfile requires a completed onboarding');
  }
  return profile;
}

export function useDiary(): Diary {
  return useUserData((data) => data.diary);
}

export function useActivePrediction(): Prediction | null {
  return useUserData((data) => getActivePrediction(data.prediction, data.profile));
}
