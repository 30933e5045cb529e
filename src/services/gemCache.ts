import type { Gem } from '@/api/content';

import { getContentQueryOptions } from './contentQueries';
import type { UserContext } from './context';

const NO_GEMS: Gem[] = [];

/** Returns the Gems on the phone, future ones included, ordered by `publish_day`. */
export function getCachedGems(context: UserContext): Gem[] {
  const { queryKey } = getContentQueryOptions(context, 'gems');
  return context.queryClient.getQueryData(queryKey)?.items ?? NO_GEMS;
}

/**
 * Calls `listener` when a refresh or the restored cache changes the result of `getCachedGems`.
 * Returns the unsubscribe function.
 */
export function subscribeToGems(context: UserContext, listener: () => void): () => void {
  let previousGems = getCachedGems(context);
  return context.queryClient.getQueryCache().subscribe(() => {
    const gems = getCachedGems(context);
    if (gems !== previousGems) {
      previousGems = gems;
      listener();
    }
  });
}
