import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppServices } from './useServices';

/** On success the user is signed out, so the caller only has to show `error`. */
export function useDataDeletion() {
  const { sessionManager } = useAppServices();
  return useMutation({ mutationFn: () => sessionManager.deleteUserData() });
}

/** Returns the status of the last deletion. It needs no signed-in user. */
export function useDeletionStatus() {
  const { accountDeletion } = useAppServices();
  const { requests } = accountDeletion;
  const { hasWipeFailed } = useStore(accountDeletion.status);
  const requestStatus = useStore(requests.status);
  return {
    status: hasWipeFailed ? ('wipeFailed' as const) : requestStatus,
    retryWipe: () => void accountDeletion.retryWipe(),
    retryRequest: () => void requests.delivery.runImmediately(),
    dismissOutcome: () => requests.dismissOutcome(),
  };
}
