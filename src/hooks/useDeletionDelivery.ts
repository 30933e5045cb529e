import { useEffect } from 'react';

import { useAppServices } from './useServices';

/** Sends waiting deletion requests, whether or not a user is signed in. */
export function useDeletionDelivery(): void {
  const { delivery } = useAppServices().accountDeletion.requests;
  useEffect(() => {
    delivery.start();
    return () => delivery.stop();
  }, [delivery]);
}
