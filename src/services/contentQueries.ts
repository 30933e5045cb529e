import { queryOptions } from '@tanstack/react-query';

import { type ContentList, type ContentResource, fetchContentList } from '@/api/content';
import { queryKeys } from '@/api/queryKeys';
import { MINUTE_MS } from '@/domain/timeZone';

import type { UserContext } from './context';
import { PERSISTED_QUERY_META } from './queryCache';

const CONTENT_STALE_TIME_MS = 15 * MINUTE_MS;

/**
 * The query key omits the language: after a language change, the cached list remains available
 * until a refresh replaces it.
 */
export function getContentQueryOptions<Resource extends ContentResource>(
  { httpClient, localization }: UserContext,
  resource: Resource,
) {
  return queryOptions({
    queryKey: queryKeys.getContentKey(resource),
    queryFn: ({ client, queryKey }) => {
      const cachedList = client.getQueryData<ContentList<Resource>>(queryKey);
      return fetchContentList(httpClient, resource, localization.language, cachedList);
    },
    staleTime: CONTENT_STALE_TIME_MS,
    meta: PERSISTED_QUERY_META,
  });
}
