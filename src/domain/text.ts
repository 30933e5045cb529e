/** Counts Unicode code points, which is how the server measures length too. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes surrounding whitespace and converts every line ending to a line feed. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Removes surrounding whitespace and collapses inner whitespace, line breaks included. */
export function normalizeSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
