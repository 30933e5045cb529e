import { useEffect } from 'react';

import { useDependencies } from './useServices';

/** Deletes the files that earlier launches shared. The next launch repeats a failed attempt. */
export function useTemporaryFileCleanup(): void {
  const dependencies = useDependencies();
  useEffect(() => {
    dependencies.temporaryFileStore.deleteAllFiles().catch(() => undefined);
  }, [dependencies]);
}
