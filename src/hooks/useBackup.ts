import { useMutation } from '@tanstack/react-query';

import type { Backup } from '@/services/backup/backupFormat';
import type { MergeSide } from '@/services/backup/compareBackup';
import { type ExportFormat, saveExportFile, shareExportFile } from '@/services/backup/exportFile';
import { pickBackup, restoreBackup } from '@/services/backup/restore';

import { useUserSession } from './useServices';

export function useSaveExportFile() {
  const session = useUserSession();
  return useMutation({ mutationFn: (format: ExportFormat) => saveExportFile(session, format) });
}

export function useShareExportFile() {
  const session = useUserSession();
  return useMutation({ mutationFn: (format: ExportFormat) => shareExportFile(session, format) });
}

export function usePickBackup() {
  const session = useUserSession();
  return useMutation({ mutationFn: () => pickBackup(session) });
}

/** `onSuccess` also runs if the restore unmounts the caller, as it does during onboarding. */
export function useRestoreBackup(backup: Backup, onSuccess: () => void) {
  const session = useUserSession();
  return useMutation({
    mutationFn: (side: MergeSide) => restoreBackup(session, backup, side),
    onSuccess,
  });
}
