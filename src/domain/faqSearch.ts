interface SearchableItem {
  question: string;
  answer: string;
}

interface IndexEntry<Item> {
  item: Item;
  questionText: string;
  fullText: string;
}

/** Combining accents, hyphens and apostrophes: "checkup" finds "check-up". */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[-\u00ad\u2010\u2011'‘’]/g;
const WORD_SEPARATORS = /[\s.,;:!?()/"„“”–…]+/;

/** Returns the lower-case spellings of `text` with each umlaut as a, o, u and as ae, oe, ue. */
function getSpellings(text: string): string[] {
  const decomposedText = text.toLowerCase().normalize('NFD').replaceAll('ß', 'ss');
  const expandedText = decomposedText.replace(/([aou])\u0308/g, '$1e');
  return [...new Set([decomposedText, expandedText])].map((spelling) =>
    spelling.replace(IGNORED_CHARACTERS, ''),
  );
}

function createSearchIndex<Item extends SearchableItem>(
  items: readonly Item[],
): IndexEntry<Item>[] {
  return items.map((item) => ({
    item,
    questionText: getSpellings(item.question).join(' '),
    fullText: getSpellings(`${item.question} ${item.answer}`).join(' '),
  }));
}

/**
 * Returns the items that contain every word of `query`, also inside a longer word. Items with more
 * of the words in their question come first; ties keep the order of `index`.
 */
function searchItems<Item>(index: readonly IndexEntry<Item>[], query: string): Item[] {
  const terms = query.split(WORD_SEPARATORS).map(getSpellings);
  const countMatches = (text: string) =>
    terms.filter((spellings) => spellings.some((spelling) => text.includes(spelling))).length;
  return index
    .filter(({ fullText }) => countMatches(fullText) === terms.length)
    .map(({ item, questionText }) => ({ item, score: countMatches(questionText) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

/** Returns a search function for `items`, which builds its index on the first call. */
export function createFaqSearch<Item extends SearchableItem>(
  items: readonly Item[],
): (query: string) => Item[] {
  let index: IndexEntry<Item>[] | undefined;
  return (query) => {
    index ??= createSearchIndex(items);
    return searchItems(index, query);
  };
}
