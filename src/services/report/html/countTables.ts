import type { TFunction } from 'i18next';

import { DAY_STATES, type DayCounts, type DayState } from '@/domain/diary';
import type { ReferencePeriod } from '@/domain/referencePeriods';
import type { CountedWindow, DiaryWindow } from '@/domain/windows';
import type { Localization } from '@/i18n/localization';
import { formatDayRange } from '@/i18n/windowText';

import { describePattern, formatBounds, formatDayCountBounds } from '../reportText';
import { type Content, html, type Markup } from './markup';
import { type Column, renderSections, renderTable } from './table';

/** This many periods fit on the first page beside a graph of any length. */
const RECENT_PERIOD_COUNT = 4;

function createCountColumn(
  state: DayState,
  width: number,
  t: TFunction,
): Column<{ counts: DayCounts }> {
  return {
    title: t(`common.dayStates.${state}`),
    width,
    type: 'number',
    renderCell: ({ counts }) => counts[state],
  };
}

function listPeriodColumns({ t, dateFormatter }: Localization): Column<ReferencePeriod>[] {
  return [
    {
      title: t('report.periods.period'),
      width: 25,
      type: 'text',
      renderCell: (period) => [
        formatDayRange(t, period),
        html`<small>${dateFormatter.formatDateRange(period)}</small>`,
      ],
    },
    createCountColumn('bleeding', 8.5, t),
    createCountColumn('spotting', 9, t),
    createCountColumn('notRecorded', 9, t),
    {
      title: t('report.periods.episodeCount'),
      width: 9.5,
      type: 'number',
      renderCell: ({ pattern }) => formatBounds(pattern.episodeCount),
    },
    {
      title: t('report.periods.longestEpisode'),
      width: 12,
      type: 'number',
      renderCell: ({ pattern }) => formatDayCountBounds(pattern.longestEpisodeDayCount, t),
    },
    {
      title: t('report.periods.pattern'),
      width: 27,
      type: 'text',
      renderCell: ({ pattern }) => html`<b>${describePattern(pattern, t)}</b>`,
    },
  ];
}

/** `periods` is sorted newest first. The most recent ones and the definitions form one section. */
export function renderReferencePeriods(
  periods: ReferencePeriod[],
  localization: Localization,
): Content {
  const { t } = localization;
  const heading = html`<h2>${t('report.periods.title')}</h2>`;
  if (periods.length === 0) {
    return html`<section>
      ${heading}
      <p>${t('report.periods.none')}</p>
      <p class="caption">${t('common.levelDefinitions')}</p>
    </section>`;
  }
  const columns = listPeriodColumns(localization);
  const definitions = Object.values(t('report.definitions', { returnObjects: true })).map(
    ({ term, text }) => html`<b>${term}:</b> ${text} `,
  );
  return [
    html`<section>
      ${heading}
      <p class="caption">${t('report.periods.caption')}</p>
      ${renderTable(columns, periods.slice(0, RECENT_PERIOD_COUNT))}
      <p class="caption">${definitions}</p>
    </section>`,
    renderSections(
      html`<h2>${t('report.periods.earlierTitle')}</h2>`,
      periods.slice(RECENT_PERIOD_COUNT),
      (rows) => renderTable(columns, rows),
    ),
  ];
}

export function listWindowColumns({ t, dateFormatter }: Localization): Column<DiaryWindow>[] {
  return [
    {
      title: t('report.windows.window'),
      width: 10,
      type: 'text',
      renderCell: ({ windowNumber }) => html`<b>${windowNumber}</b>`,
    },
    {
      title: t('report.windows.days'),
      width: 13,
      type: 'text',
      renderCell: ({ firstDayNumber, lastDayNumber }) => `${firstDayNumber}–${lastDayNumber}`,
    },
    {
      title: t('report.windows.dates'),
      width: 29,
      type: 'text',
      renderCell: dateFormatter.formatDateRange,
    },
  ];
}

export function renderWindowTable(windows: CountedWindow[], localization: Localization): Markup[] {
  const { t } = localization;
  const columns: Column<CountedWindow>[] = [
    ...listWindowColumns(localization),
    ...DAY_STATES.map((state) => createCountColumn(state, 12, t)),
  ];
  return renderSections(html`<h2>${t('report.windows.title')}</h2>`, windows, (rows) =>
    renderTable(columns, rows),
  );
}
