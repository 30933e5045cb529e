import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useUserSession } from './useServices';

/** Runs the upload queue, and keeps the account current so that the study follows other phones. */
export function useUploadProcessing(): void {
  const { uploadQueue } = useUserSession();
  useAccount();
  useEffect(() => {
    uploadQueue.start();
    return () => uploadQueue.close();
  }, [uploadQueue]);
}
