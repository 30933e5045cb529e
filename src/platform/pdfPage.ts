/** A4 portrait with 16 mm margins, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 45 };

/** Sets the page margins in CSS, which is where Chromium reads them. */
export function addPageMargins(html: string): string {
  return html.replace('</head>', `<style>@page { margin: ${PDF_PAGE.margin}pt }</style></head>`);
}
