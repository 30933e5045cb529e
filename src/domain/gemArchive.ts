import { getDayNumber } from './dayNumber';
import type { LocalDate } from './localDate';

export interface GemArchive<Gem> {
  /** Newest first. */
  publishedGems: Gem[];
  /** `null` before placement and after the last Gem. */
  daysUntilNextGem: number | null;
}

/** `gems` must be ordered by `publish_day`. */
export function getGemArchive<Gem extends { publish_day: number }>(
  gems: readonly Gem[],
  placementDate: LocalDate | null,
  today: LocalDate,
): GemArchive<Gem> {
  if (placementDate === null) {
    return { publishedGems: [], daysUntilNextGem: null };
  }
  const dayNumber = getDayNumber(placementDate, today);
  const nextGem = gems.find((gem) => gem.publish_day > dayNumber);
  return {
    publishedGems: gems.filter((gem) => gem.publish_day <= dayNumber).reverse(),
    daysUntilNextGem: nextGem ? nextGem.publish_day - dayNumber : null,
  };
}
