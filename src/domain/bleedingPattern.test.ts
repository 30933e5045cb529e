import fc from 'fast-check';

import { getBleedingPattern } from './bleedingPattern';

const STATES = { B: 'bleeding', s: 'spotting', '.': 'none', '?': 'notRecorded' };

/** `days` has one key of `STATES` per day and is padded to 90 with free days. */
function classifyDays(days: string) {
  return getBleedingPattern([...days.padEnd(90, '.')].map((symbol) => STATES[symbol]));
}

function createCycles(cycleCount: number, freeDayCount: number) {
  return `Bs${'.'.repeat(freeDayCount)}`.repeat(cycleCount);
}

test.each([
  ['amenorrhoea', 'no blood loss', ''],
  ['infrequent', 'one spotting day', 's'],
  ['infrequent', '2 episodes', createCycles(2, 26)],
  ['intermediate', '3 episodes with 3 free intervals of 14 days', createCycles(3, 14)],
  ['irregular', '3 episodes 13 days apart', createCycles(3, 13)],
  ['irregular', '5 episodes close together', createCycles(5, 4)],
  ['frequent', '6 episodes', createCycles(6, 4)],
])('gives the category %s for %s', (expectedCategory, _description, days) => {
  expect(classifyDays(days).category).toBe(expectedCategory);
});

test('counts a single free day toward the length of its episode', () => {
  expect(classifyDays('BB.s').longestEpisodeDayCount).toEqual({ min: 4, max: 4 });
});

test('ends an episode after two free days', () => {
  expect(classifyDays('BB..s').episodeCount).toEqual({ min: 2, max: 2 });
});

test.each([
  [14, false],
  [15, true],
])('for an episode of %i days, isProlonged is %s', (dayCount, expected) => {
  expect(classifyDays('s'.repeat(dayCount)).isProlonged).toBe(expected);
});

test('gives no category when one unrecorded day could contradict amenorrhoea', () => {
  expect(classifyDays('?').category).toBeNull();
});

test('gives a category that the unrecorded days cannot change', () => {
  expect(classifyDays('BB?s.......?').category).toBe('infrequent');
});

test('reports a prolonged episode although the category is open', () => {
  expect(classifyDays('s'.repeat(15).padEnd(90, '?'))).toMatchObject({
    category: null,
    isProlonged: true,
  });
});

describe('compared with enumerating every value of the unrecorded days', () => {
  function listCompletions(days: string): string[] {
    return days.includes('?')
      ? ['B', '.'].flatMap((symbol) => listCompletions(days.replace('?', symbol)))
      : [days];
  }

  function getExpectedCategory(episodeCount: number, longIntervalCount: number) {
    if (episodeCount <= 2) {
      return episodeCount === 0 ? 'amenorrhoea' : 'infrequent';
    }
    if (episodeCount > 5) {
      return 'frequent';
    }
    return longIntervalCount < 3 ? 'irregular' : 'intermediate';
  }

  function classifyCompletion(days: string) {
    const episodes = days.match(/[Bs](\.?[Bs])*/g) ?? [];
    const longIntervals = days.match(/\.{14,}/g) ?? [];
    return {
      episodeCount: episodes.length,
      longestDayCount: Math.max(0, ...episodes.map((episode) => episode.length)),
      category: getExpectedCategory(episodes.length, longIntervals.length),
    };
  }

  const getBounds = (values: number[]) => ({ min: Math.min(...values), max: Math.max(...values) });
  const getCommonValue = (values: unknown[]) => (new Set(values).size === 1 ? values[0] : null);

  // Run lengths cluster around the thresholds of the rules.
  const cycleArbitrary = fc
    .tuple(
      fc.constantFrom('B', 's'),
      fc.constantFrom(0, 1, 1, 2, 5, 13, 14),
      fc.constantFrom(1, 2, 3, 5, 13, 14, 15, 29),
    )
    .map(([symbol, dayCount, freeDayCount]) => symbol.repeat(dayCount) + '.'.repeat(freeDayCount));
  const omissionArbitrary = fc.tuple(fc.nat(89), fc.integer({ min: 1, max: 3 }));
  const periodArbitrary = fc
    .tuple(fc.array(cycleArbitrary), fc.array(omissionArbitrary, { maxLength: 3 }))
    .map(([cycles, omissions]) => {
      const days = [...cycles.join('').padEnd(90, '.').slice(0, 90)];
      omissions.forEach(([index, dayCount]) => days.fill('?', index, index + dayCount));
      return days.join('');
    });

  test('gives exact bounds, and a result exactly when all values agree', () => {
    fc.assert(
      fc.property(periodArbitrary, (days) => {
        const results = listCompletions(days).map(classifyCompletion);

        expect(classifyDays(days)).toEqual({
          episodeCount: getBounds(results.map((result) => result.episodeCount)),
          longestEpisodeDayCount: getBounds(results.map((result) => result.longestDayCount)),
          category: getCommonValue(results.map((result) => result.category)),
          isProlonged: getCommonValue(results.map((result) => result.longestDayCount > 14)),
        });
      }),
      { seed: 90, numRuns: 2000 },
    );
  });
});
