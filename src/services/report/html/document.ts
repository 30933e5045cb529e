import { DAY_STATES, type DayCounts } from '@/domain/diary';
import { type Report, summarizeReport } from '@/domain/report';
import type { Localization } from '@/i18n/localization';
import { lightColors } from '@/theme/colors';
import { logo } from '@/theme/logo';

import { listHeaderFields } from '../reportText';
import { renderReferencePeriods, renderWindowTable } from './countTables';
import { renderDayGrid } from './dayGrid';
import { renderLabelledMark, renderMarkDefinitions } from './dayMarks';
import { renderGraph } from './graph';
import { html, type Markup } from './markup';
import { renderNotes, renderPrediction } from './optionalSections';
import { STYLESHEET } from './stylesheet';

function renderHeader({ range }: Report, { t, dateFormatter }: Localization): Markup {
  return html`<header>
    <svg width="56" height="49" viewBox="${logo.viewBox}">
      <path d="${logo.sunPath}" fill="${logo.sunColor}" />
      <path
        d="${logo.waterPath}"
        fill="none"
        stroke="${lightColors.primary}"
        stroke-width="${logo.waterStrokeWidth}"
        stroke-linecap="round"
      />
    </svg>
    <div>
      <h1>${t('report.documentTitle')}</h1>
      ${dateFormatter.formatDateRange(range)}
    </div>
    <b>${t('common.appName')}</b>
  </header>`;
}

function renderHeaderFields(report: Report, localization: Localization): Markup {
  const fields = listHeaderFields(report, localization).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd class="user-text">${value}</dd>
      </div>`,
  );
  return html`<dl>${fields}</dl>`;
}

function renderTotals(counts: DayCounts, { t }: Localization): Markup {
  const totals = DAY_STATES.map(
    (state) =>
      html`<div>
        <dt>${renderLabelledMark(state, t)}</dt>
        <dd>${t('common.dayCount', { count: counts[state] })}</dd>
      </div>`,
  );
  return html`<dl class="totals">${totals}</dl>`;
}

/** Returns a self-contained document for printing on A4, without scripts or remote resources. */
export function buildReportHtml(report: Report, localization: Localization): string {
  const { t, language, dateFormatter } = localization;
  const { counts, windows, graphTimeline, referencePeriods, entriesWithNotes } =
    summarizeReport(report);
  const creationDate = dateFormatter.formatDate(report.creationDate, 'long');
  const sections = [
    renderMarkDefinitions(),
    renderHeader(report, localization),
    renderHeaderFields(report, localization),
    renderTotals(counts, localization),
    renderGraph(graphTimeline, localization),
    renderReferencePeriods(referencePeriods, localization),
    renderWindowTable(windows, localization),
    renderDayGrid(report.diary, windows, localization),
    renderPrediction(report, localization),
    report.includesNotes && renderNotes(entriesWithNotes, localization),
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.documentTitle')}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
        <footer class="caption">
          ${t('report.disclaimer')} ${t('report.creation', { date: creationDate })}
        </footer>
      </body>
    </html>`.source;
}
