import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Feedback } from '@/domain/feedback';
import type { ConsentKind, DiscardableUpload, Upload } from '@/domain/upload';

import { useUserSession } from './useServices';
import { useUserData } from './useUserData';

/** Returns the waiting and failed uploads, in the order in which they are sent. */
export function useUploads(): Upload[] {
  return useUserData((data) => data.uploads);
}

export function useUploadRetry({ id }: Upload) {
  const { uploadQueue } = useUserSession();
  return useMutation({ mutationFn: () => uploadQueue.retryUpload(id) });
}

export function useUploadDiscard() {
  const { uploadQueue } = useUserSession();
  return useMutation({
    mutationFn: (upload: DiscardableUpload) => uploadQueue.discardUpload(upload),
  });
}

export function useConsentWithdrawal(consentKind: ConsentKind, textVersion: string) {
  const { uploadQueue } = useUserSession();
  return useMutation({ mutationFn: () => uploadQueue.withdrawConsent(consentKind, textVersion) });
}

/** All submissions of one mounted form share an id, so repeated taps send one feedback. */
export function useFeedbackSubmission() {
  const { uploadQueue } = useUserSession();
  const [uploadId] = useState(() => createUuid());
  const submission = useMutation({
    mutationFn: (feedback: Feedback) => uploadQueue.submitFeedback(uploadId, feedback),
  });
  return { submission, queuedUpload: useUploads().find(({ id }) => id === uploadId) };
}
