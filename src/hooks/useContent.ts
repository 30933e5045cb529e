import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ContentList, ContentResource, Gem } from '@/api/content';
import { type GemArchive, getGemArchive } from '@/domain/gemArchive';
import { getContentQueryOptions } from '@/services/contentQueries';

import { useToday } from './useDeviceState';
import { useUserSession } from './useServices';
import { useProfile } from './useUserData';

const NO_ITEMS: never[] = [];

export function useContentQuery<Resource extends ContentResource>(resource: Resource) {
  return useQuery(getContentQueryOptions(useUserSession(), resource));
}

/** Returns an empty list until `resource` has been restored or downloaded. */
export function useContentItems<Resource extends ContentResource>(
  resource: Resource,
): ContentList<Resource>['items'] {
  return useContentQuery(resource).data?.items ?? NO_ITEMS;
}

export function useGemArchive(): GemArchive<Gem> {
  const gems = useContentItems('gems');
  const { placementDate } = useProfile();
  const today = useToday();
  return useMemo(() => getGemArchive(gems, placementDate, today), [gems, placementDate, today]);
}
