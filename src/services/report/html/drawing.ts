import { type Content, html, type Markup } from './markup';

/** Width of A4 within its margins, in CSS pixels. A drawing scales down if an engine has fewer. */
export const CONTENT_WIDTH = 672;

/** Returns an SVG element that spans the page. */
export function renderDrawing(height: number, content: Content): Markup {
  const viewBox = `0 0 ${CONTENT_WIDTH} ${height}`;
  return html`<svg class="drawing" width="${CONTENT_WIDTH}" height="${height}" viewBox="${viewBox}">
    ${content}
  </svg>`;
}
