import { useUserData } from './useUserData';

/** Returns whether changing the placement date or device type would end a participation. */
export function useIsStudyParticipant(): boolean {
  return useUserData((data) => data.study !== null);
}
