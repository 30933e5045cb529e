import { DAY_STATES, type Diary } from '@/domain/diary';
import { listDayStates } from '@/domain/referencePeriods';
import { type DiaryWindow, WINDOW_LENGTH_DAYS } from '@/domain/windows';
import type { Localization } from '@/i18n/localization';

import { MARK_SIZE, renderLabelledMark, renderMark } from './dayMarks';
import { CONTENT_WIDTH, renderDrawing } from './drawing';
import { html, type Markup } from './markup';
import { renderSections } from './table';

const COLUMN_WIDTH = 18;
const ROW_HEIGHT = 19;
const TEXT_BASELINE = 12;
const DATE_X = 28;
const GRID_X = CONTENT_WIDTH - WINDOW_LENGTH_DAYS * COLUMN_WIDTH;
const LABELLED_COLUMN_NUMBERS = [1, 5, 10, 15, 20, 25, 30];

function getColumnX(columnIndex: number): number {
  return GRID_X + columnIndex * COLUMN_WIDTH;
}

/** Renders one row of marks per window. Days outside the report's range stay blank. */
export function renderDayGrid(
  diary: Diary,
  windows: DiaryWindow[],
  { t, dateFormatter }: Localization,
): Markup[] {
  const columnLabels = LABELLED_COLUMN_NUMBERS.map((columnNumber) => {
    const x = getColumnX(columnNumber - 1) + MARK_SIZE / 2;
    return html`<text x="${x}" y="${TEXT_BASELINE}" text-anchor="middle">${columnNumber}</text>`;
  });

  function renderRow(window: DiaryWindow, rowIndex: number): Markup {
    const firstColumnIndex = (window.firstDayNumber - 1) % WINDOW_LENGTH_DAYS;
    const marks = listDayStates(diary, window).map((state, index) =>
      renderMark(state, getColumnX(firstColumnIndex + index)),
    );
    const date = dateFormatter.formatDate(window.startDate, 'medium');
    return html`<g transform="translate(0 ${(rowIndex + 1) * ROW_HEIGHT})">
      <text y="${TEXT_BASELINE}" font-weight="700">${window.windowNumber}</text>
      <text x="${DATE_X}" y="${TEXT_BASELINE}">${date}</text>
      ${marks}
    </g>`;
  }

  const headerRow = html`<g class="muted">
    <text y="${TEXT_BASELINE}">${t('report.grid.firstDay')}</text>
    ${columnLabels}
  </g>`;
  const heading = html`<h2>${t('report.grid.title')}</h2>
    <p class="caption legend">${DAY_STATES.map((state) => renderLabelledMark(state, t))}</p>`;
  return renderSections(heading, windows, (rows) =>
    renderDrawing((rows.length + 1) * ROW_HEIGHT, [headerRow, rows.map(renderRow)]),
  );
}
