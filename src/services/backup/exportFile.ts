import { getTimestamp } from '@/platform/clock';
import type { TemporaryFile } from '@/platform/files';

import type { UserContext } from '../context';
import { createBackup, serializeBackup } from './backupFormat';
import { serializeDiaryCsv } from './diaryCsv';

export const EXPORT_FORMATS = ['backup', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

function writeExportFile(
  { dependencies, dataStore, deviceStore, localization }: UserContext,
  format: ExportFormat,
): Promise<TemporaryFile> {
  const { temporaryFileStore, clock } = dependencies;
  const data = dataStore.saved.getState();
  const { today } = deviceStore.getState();
  if (format === 'csv') {
    return temporaryFileStore.writeTextFile({
      fileName: `ebba-diary-${today}.csv`,
      mimeType: 'text/csv',
      text: serializeDiaryCsv(data, localization.t),
    });
  }
  return temporaryFileStore.writeTextFile({
    fileName: `ebba-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup(createBackup(data, getTimestamp(clock))),
  });
}

/** Only a saved backup sets `lastExportedAt`, because a CSV file cannot be restored. */
export async function saveExportFile(
  context: UserContext,
  format: ExportFormat,
): Promise<'saved' | 'cancelled'> {
  const { documentPicker, clock } = context.dependencies;
  const lastExportedAt = getTimestamp(clock);
  const status = await documentPicker.saveFile(await writeExportFile(context, format));
  if (status === 'saved' && format === 'backup') {
    await context.dataStore.updateData(() => ({ lastExportedAt }));
  }
  return status;
}

/** Does not set `lastExportedAt`, because the platform does not report whether the file was sent. */
export async function shareExportFile(context: UserContext, format: ExportFormat): Promise<void> {
  const file = await writeExportFile(context, format);
  const subject = context.localization.t(`backup.export.${format}.subject`);
  await context.dependencies.fileSharer.shareFile(file, subject);
}
