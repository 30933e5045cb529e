import { useMutation } from '@tanstack/react-query';

import type { Placement } from '@/domain/profile';
import { findIneligibilityReason } from '@/domain/study';
import { getStudyStatus, type StudyStatus } from '@/services/uploads/sharingStatus';

import { useAccount } from './useAccount';
import { useToday } from './useDeviceState';
import { useUserSession } from './useServices';
import { useUploads } from './useUploads';
import { useDiary, useProfile, useUserData } from './useUserData';

/** Returns whether changing the placement date or device type would end a participation. */
export function useIsStudyParticipant(): boolean {
  return useUserData((data) => data.study !== null);
}

export function useStudyStatus(): StudyStatus {
  const { data: account } = useAccount();
  const participation = useUserData((data) => data.study);
  const uploads = useUploads();
  const today = useToday();
  const ineligibilityReason = findIneligibilityReason(useDiary(), useProfile(), today);
  return getStudyStatus({ account, participation, uploads, ineligibilityReason, today });
}

export function useStudyJoin() {
  const { uploadQueue } = useUserSession();
  return useMutation({ mutationFn: (placement: Placement) => uploadQueue.joinStudy(placement) });
}
