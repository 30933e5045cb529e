import type { TFunction } from 'i18next';

import type { FaqCategory, FaqItem, Gem, Video } from '@/api/content';
import type { GemArchive } from '@/domain/gemArchive';

/** A row of the Learn tab's virtualised list. */
export type LearnRow = { key: string } & (
  | { kind: 'label'; label: string }
  | { kind: 'faq'; item: FaqItem; isFirst: boolean; isLast: boolean }
  | { kind: 'video'; video: Video }
  | { kind: 'gem'; gem: Gem; isLatest: boolean }
);

/** Returns the categories of `items` in the order of their first item. */
export function listCategories(items: FaqItem[]): FaqCategory[] {
  return [...new Set(items.map((item) => item.category))];
}

/** Returns the rows of one card of questions under `label`. */
export function createFaqRows(label: string, items: FaqItem[]): LearnRow[] {
  const itemRows = items.map((item, index): LearnRow => ({
    key: `faq-${item.id}`,
    kind: 'faq',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return items.length === 0 ? [] : [{ key: label, kind: 'label', label }, ...itemRows];
}

export function createVideoRows(videos: Video[]): LearnRow[] {
  return videos.map((video) => ({ key: `video-${video.id}`, kind: 'video', video }));
}

export function createGemRows(
  { publishedGems, daysUntilNextGem }: GemArchive<Gem>,
  t: TFunction,
): LearnRow[] {
  const gemRows = publishedGems.map((gem, index): LearnRow => ({
    key: `gem-${gem.id}`,
    kind: 'gem',
    gem,
    isLatest: index === 0,
  }));
  if (gemRows.length === 0 || daysUntilNextGem === null) {
    return gemRows;
  }
  const label = t('learn.gems.next', { count: daysUntilNextGem });
  return [{ key: label, kind: 'label', label }, ...gemRows];
}
