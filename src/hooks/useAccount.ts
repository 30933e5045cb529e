import { useQuery } from '@tanstack/react-query';

import { fetchAccount } from '@/api/account';
import { queryKeys } from '@/api/queryKeys';
import { PERSISTED_QUERY_META } from '@/services/queryCache';

import { useUserSession } from './useServices';

/** Returns what the server holds for the user. Offline, it returns the last known state. */
export function useAccount() {
  const { httpClient } = useUserSession();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => fetchAccount(httpClient),
    meta: PERSISTED_QUERY_META,
  });
}
