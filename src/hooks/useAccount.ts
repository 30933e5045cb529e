import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { saveAccountRecords } from '@/services/accountRecords';
import { PERSISTED_QUERY_META } from '@/services/queryCache';

import { useUserSession } from './useServices';

/** Returns what the server holds for the user. Offline, it returns the last known state. */
export function useAccount() {
  const { uploadQueue } = useUserSession();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => uploadQueue.refreshAccount(),
    meta: PERSISTED_QUERY_META,
  });
}

export function useRecordsDownload() {
  const session = useUserSession();
  return useMutation({ mutationFn: () => saveAccountRecords(session) });
}
