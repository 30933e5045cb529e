import { useQueries } from '@tanstack/react-query';

import type { ContentResource } from '@/api/content';
import { getContentQueryOptions } from '@/services/contentQueries';

import { useIsSignInRequired, useUserSession } from './useServices';

const RESOURCES: ContentResource[] = ['gems', 'faq', 'videos'];

/**
 * Refreshes all content at launch, and stale content on resume, reconnection and sign-in. Unlike
 * `prefetchQuery`, `useQueries` waits for the persisted cache, which holds the ETags.
 */
export function useContentPrefetch(): void {
  const session = useUserSession();
  const isSignInRequired = useIsSignInRequired();
  useQueries({
    queries: RESOURCES.map((resource) => ({
      ...getContentQueryOptions(session, resource),
      enabled: !isSignInRequired,
      notifyOnChangeProps: [],
      refetchOnMount: 'always' as const,
    })),
  });
}
