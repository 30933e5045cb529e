import type { HttpClient } from './client';
import type { components } from './schema';

export type FaqCategory = components['schemas']['FaqCategory'];
export type FaqItem = components['schemas']['FaqItem'];
export type Gem = components['schemas']['Gem'];
export type Video = components['schemas']['Video'];

interface ItemByResource {
  faq: FaqItem;
  gems: Gem;
  videos: Video;
}

export type ContentResource = keyof ItemByResource;

export interface ContentList<Resource extends ContentResource> {
  /** In display order; Gems are ordered by `publish_day`. */
  items: ItemByResource[Resource][];
  etag: string | null;
}

const NOT_MODIFIED_STATUS = 304;

/** Returns `cachedList` itself if the server reports that it is current. */
export async function fetchContentList<Resource extends ContentResource>(
  client: HttpClient,
  resource: Resource,
  locale: string,
  cachedList?: ContentList<Resource>,
): Promise<ContentList<Resource>> {
  const path = `/content/${resource}`;
  const response = await client.get<ContentList<Resource>['items'] | string>(path, {
    params: { locale },
    // Responses are `no-store`, so the platform's HTTP cache never sends this header.
    headers: { 'If-None-Match': cachedList?.etag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
  });
  if (cachedList && response.status === NOT_MODIFIED_STATUS) {
    return cachedList;
  }
  // The result is persisted, so any other value would also break later launches.
  if (!Array.isArray(response.data)) {
    throw new TypeError(`Expected an array from ${path}, received ${typeof response.data}`);
  }
  return { items: response.data, etag: (response.headers.etag as string | undefined) ?? null };
}
