import { splitIntoChunks } from '@/domain/chunks';

import { type Content, html, type Markup } from './markup';

export interface Column<Row> {
  title: string;
  /** Percentage of the table's width. */
  width: number;
  type: 'text' | 'number';
  renderCell: (row: Row) => Content;
}

export function renderTable<Row>(columns: Column<Row>[], rows: readonly Row[]): Markup {
  const headerCells = columns.map(
    ({ title, width, type }) => html`<th class="${type}" style="width: ${width}%">${title}</th>`,
  );
  const renderRow = (row: Row) =>
    html`<tr>
      ${columns.map(({ type, renderCell }) => html`<td class="${type}">${renderCell(row)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

const MAX_SECTION_ROW_COUNT = 12;

/**
 * Renders `rows` as short sections that never break, with `heading` in the first. Each section has
 * its own column headers, because WebKit does not repeat them after a page break.
 */
export function renderSections<Row>(
  heading: Markup,
  rows: readonly Row[],
  renderRows: (rows: Row[]) => Markup,
): Markup[] {
  return splitIntoChunks(rows, MAX_SECTION_ROW_COUNT).map(
    (chunk, index) => html`<section>${index === 0 && heading}${renderRows(chunk)}</section>`,
  );
}
