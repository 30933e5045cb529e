/** Splits `items` into the fewest chunks of at most `maxLength` items, with similar lengths. */
export function splitIntoChunks<Item>(items: readonly Item[], maxLength: number): Item[][] {
  const chunkCount = Math.ceil(items.length / maxLength);
  const chunkLength = Math.ceil(items.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
