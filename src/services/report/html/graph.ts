import { splitIntoChunks } from '@/domain/chunks';
import {
  getDayCountY,
  getMaxDayCount,
  type GraphSlot,
  hasTwoBars,
  listGridDayCounts,
} from '@/domain/graphLayout';
import type { Rectangle } from '@/domain/barPaths';
import { getRecordedTotal, type TimelineWindow } from '@/domain/timeline';
import type { DateFormatter } from '@/i18n/dateFormatter';
import type { Localization } from '@/i18n/localization';
import { lightColors as colors } from '@/theme/colors';

import { CONTENT_WIDTH, renderDrawing } from './drawing';
import {
  isPartlyRecorded,
  renderBleedingBar,
  renderForecastBar,
  renderLabel,
  renderSpottingBar,
  renderWindowBars,
} from './graphBars';
import { type Content, html, type Markup } from './markup';

/** Eight years take three rows, which leaves the recent reference periods on the first page. */
const MAX_ROW_WINDOW_COUNT = 33;
const TOTAL_PLOT_HEIGHT = 180;
const AXIS_WIDTH = 22;
const LABEL_HEIGHT = 14;
const DATE_LABEL_WIDTH = 64;
const LEGEND_BOUNDS = { x: 0, y: 0, width: 14, height: 14 };

type Scale = Omit<GraphSlot, 'width'>;

function countBars(windows: TimelineWindow[]): number {
  return windows.length + windows.filter(hasTwoBars).length;
}

function renderGridLines(scale: Scale): Markup[] {
  return listGridDayCounts(scale.maxDayCount).map((dayCount) => {
    const y = getDayCountY(dayCount, scale);
    const color = dayCount === 0 ? colors.outline : colors.outlineVariant;
    return html`<text class="axis" y="${y + 3}">${dayCount}</text>
      <path d="M${AXIS_WIDTH} ${y}H${CONTENT_WIDTH}" stroke="${color}" />`;
  });
}

function renderRow(windows: TimelineWindow[], scale: Scale, { formatDate }: DateFormatter): Markup {
  const barPitch = (CONTENT_WIDTH - AXIS_WIDTH) / countBars(windows);
  const dateInterval = Math.ceil(DATE_LABEL_WIDTH / barPitch);
  const fontSize = Math.min(12, barPitch * 0.55);
  const slots = windows.map((window, index) => {
    const left = AXIS_WIDTH + countBars(windows.slice(0, index)) * barPitch;
    const width = countBars([window]) * barPitch;
    const x = width / 2;
    const hasDate = index % dateInterval === 0 && left + x + DATE_LABEL_WIDTH / 2 <= CONTENT_WIDTH;
    const axisLabels = [
      renderLabel({ x, y: scale.height + LABEL_HEIGHT, text: String(window.windowNumber) }),
      hasDate &&
        renderLabel({
          x,
          y: scale.height + 2 * LABEL_HEIGHT - 2,
          text: formatDate(window.startDate, 'medium'),
        }),
    ];
    return html`<g transform="translate(${left} 0)">
      <g font-size="${fontSize}" font-weight="700"
        >${renderWindowBars(window, { ...scale, width })}</g
      >
      <g class="axis">${axisLabels}</g>
    </g>`;
  });
  return renderDrawing(
    scale.height + 3 * LABEL_HEIGHT,
    html`<g transform="translate(0 ${LABEL_HEIGHT})">${renderGridLines(scale)}${slots}</g>`,
  );
}

function renderLegendItem(renderBar: (bounds: Rectangle) => Content, label: string): Markup {
  const { width, height } = LEGEND_BOUNDS;
  const mark = html`<svg width="${width}" height="${height}">${renderBar(LEGEND_BOUNDS)}</svg>`;
  return html`<span>${mark} ${label}</span>`;
}

/** Renders the stacked bars, in several rows with one scale if the timeline is long. */
export function renderGraph(
  timeline: TimelineWindow[],
  { t, dateFormatter }: Localization,
): Markup {
  const rows = splitIntoChunks(timeline, MAX_ROW_WINDOW_COUNT);
  const scale = { height: TOTAL_PLOT_HEIGHT / rows.length, maxDayCount: getMaxDayCount(timeline) };
  const legendItems = [
    renderLegendItem(renderBleedingBar, t('common.dayStates.bleeding')),
    renderLegendItem(renderSpottingBar, t('common.dayStates.spotting')),
    timeline.some((window) => window.estimate !== null) &&
      renderLegendItem(renderForecastBar, t('report.graph.forecast')),
    timeline.some(isPartlyRecorded) && html`<span>${t('report.graph.incomplete')}</span>`,
    timeline.some(
      ({ counts, estimate }) => counts && !estimate && getRecordedTotal(counts) === null,
    ) && html`<span>${t('report.graph.noEntries')}</span>`,
  ];
  return html`<section>
    <h2>${t('report.graph.title')}</h2>
    <p class="caption legend">${legendItems}</p>
    ${rows.map((windows) => renderRow(windows, scale, dateFormatter))}
  </section>`;
}
