import type { DayState } from './diary';

/** This many consecutive free days end an episode; a single free day stays inside it. */
const EPISODE_GAP_DAY_COUNT = 2;
const PROLONGED_THRESHOLD_DAY_COUNT = 14;
const LONG_INTERVAL_DAY_COUNT = 14;
const MAX_INFREQUENT_EPISODE_COUNT = 2;
const MIN_FREQUENT_EPISODE_COUNT = 6;
const MAX_IRREGULAR_LONG_INTERVAL_COUNT = 2;

/** The lowest and highest value that any levels on the unrecorded days can give. */
export interface Bounds {
  min: number;
  max: number;
}

/** `intermediate` is the unnamed remainder: 3 to 5 episodes and at least 3 long free intervals. */
type PatternCategory = 'amenorrhoea' | 'infrequent' | 'intermediate' | 'irregular' | 'frequent';

export interface BleedingPattern {
  episodeCount: Bounds;
  longestEpisodeDayCount: Bounds;
  /** `null` if it depends on the unrecorded days. */
  category: PatternCategory | null;
  /** Independent of `category`. `null` if it depends on the unrecorded days. */
  isProlonged: boolean | null;
}

function canBeFree(state: DayState): boolean {
  return state === 'none' || state === 'notRecorded';
}

function canHaveBloodLoss(state: DayState): boolean {
  return state !== 'none';
}

function mergeBounds(first: Bounds, second = first): Bounds {
  return { min: Math.min(first.min, second.min), max: Math.max(first.max, second.max) };
}

/**
 * Counts the runs of at least `minLength` free days. An unrecorded day can join or split runs, so
 * the bounds are tracked for each length, capped at `minLength`, that the current run can have.
 */
function countFreeIntervals(days: readonly DayState[], minLength: number): Bounds {
  let boundsByRunLength = new Map<number, Bounds>([[0, { min: 0, max: 0 }]]);
  for (const state of days) {
    const nextBounds = new Map<number, Bounds>();
    for (const [runLength, bounds] of boundsByRunLength) {
      if (canHaveBloodLoss(state)) {
        nextBounds.set(0, mergeBounds(bounds, nextBounds.get(0)));
      }
      if (canBeFree(state)) {
        const increment = runLength + 1 === minLength ? 1 : 0;
        const nextLength = Math.min(runLength + 1, minLength);
        const incrementedBounds = { min: bounds.min + increment, max: bounds.max + increment };
        nextBounds.set(nextLength, mergeBounds(incrementedBounds, nextBounds.get(nextLength)));
      }
    }
    boundsByRunLength = nextBounds;
  }
  return [...boundsByRunLength.values()].reduce((first, second) => mergeBounds(first, second));
}

function countEpisodes(days: readonly DayState[]): Bounds {
  // With a gap added at each end, every episode lies between two gaps.
  const gap = new Array<DayState>(EPISODE_GAP_DAY_COUNT).fill('none');
  const gapCount = countFreeIntervals([...gap, ...days, ...gap], EPISODE_GAP_DAY_COUNT);
  return { min: gapCount.min - 1, max: gapCount.max - 1 };
}

function measureLongestEpisode(
  days: readonly DayState[],
  hasBloodLoss: (state: DayState) => boolean,
): number {
  let longestDayCount = 0;
  let startIndex = 0;
  let previousIndex = -Infinity;
  days.forEach((state, index) => {
    if (hasBloodLoss(state)) {
      if (index - previousIndex > EPISODE_GAP_DAY_COUNT) {
        startIndex = index;
      }
      previousIndex = index;
      longestDayCount = Math.max(longestDayCount, index - startIndex + 1);
    }
  });
  return longestDayCount;
}

function getCategory(days: readonly DayState[], episodeCount: Bounds): PatternCategory | null {
  const { min, max } = episodeCount;
  if (max === 0) {
    return 'amenorrhoea';
  }
  if (min > 0 && max <= MAX_INFREQUENT_EPISODE_COUNT) {
    return 'infrequent';
  }
  if (min >= MIN_FREQUENT_EPISODE_COUNT) {
    return 'frequent';
  }
  if (min <= MAX_INFREQUENT_EPISODE_COUNT || max >= MIN_FREQUENT_EPISODE_COUNT) {
    return null;
  }
  const longIntervalCount = countFreeIntervals(days, LONG_INTERVAL_DAY_COUNT);
  if (longIntervalCount.max <= MAX_IRREGULAR_LONG_INTERVAL_COUNT) {
    return 'irregular';
  }
  return longIntervalCount.min > MAX_IRREGULAR_LONG_INTERVAL_COUNT ? 'intermediate' : null;
}

/**
 * Classifies the consecutive `days` of one reference period. Episodes and free intervals are cut at
 * its edges, and a result is given only if it holds for any levels on the unrecorded days.
 */
export function getBleedingPattern(days: readonly DayState[]): BleedingPattern {
  const episodeCount = countEpisodes(days);
  // A further day of blood loss never shortens the longest episode, so the extremes bound it.
  const longestEpisodeDayCount = {
    min: measureLongestEpisode(days, (state) => !canBeFree(state)),
    max: measureLongestEpisode(days, canHaveBloodLoss),
  };
  const mustBeProlonged = longestEpisodeDayCount.min > PROLONGED_THRESHOLD_DAY_COUNT;
  const canBeProlonged = longestEpisodeDayCount.max > PROLONGED_THRESHOLD_DAY_COUNT;
  return {
    episodeCount,
    longestEpisodeDayCount,
    category: getCategory(days, episodeCount),
    isProlonged: mustBeProlonged === canBeProlonged ? mustBeProlonged : null,
  };
}
