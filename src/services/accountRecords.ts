import { fetchAccountRecords } from '@/api/account';

import type { UserContext } from './context';

/** Saves everything that the server holds about the user to a location that she selects. */
export async function saveAccountRecords({
  httpClient,
  dependencies,
  deviceStore,
}: UserContext): Promise<'saved' | 'cancelled'> {
  const records = await fetchAccountRecords(httpClient);
  const file = await dependencies.temporaryFileStore.writeTextFile({
    fileName: `ebba-records-${deviceStore.getState().today}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(records, null, 2),
  });
  return dependencies.documentPicker.saveFile(file);
}
