import type { DiaryEntry } from '@/domain/diary';
import { type ForecastWindow, listForecastWindows } from '@/domain/prediction';
import type { Report } from '@/domain/report';
import type { Localization } from '@/i18n/localization';
import { formatEstimate } from '@/i18n/windowText';

import { listWindowColumns } from './countTables';
import { type Content, html } from './markup';
import { type Column, renderTable } from './table';

export function renderPrediction(
  { prediction, checkAdviceDayCount, creationDate }: Report,
  localization: Localization,
): Content {
  if (prediction === null) {
    return null;
  }
  const { t } = localization;
  const profileKey = `prediction.profiles.${prediction.bleedingProfile}` as const;
  const columns: Column<ForecastWindow>[] = [
    ...listWindowColumns(localization),
    {
      title: t('report.prediction.estimate'),
      width: 48,
      type: 'text',
      renderCell: (window) => formatEstimate(t, window, window.endDate < creationDate),
    },
  ];
  const checkAdvice =
    checkAdviceDayCount !== null &&
    html`<p class="advice">
      <b>${t('prediction.unlocked.checkAdviceTitle')}.</b>
      ${t('prediction.unlocked.checkAdvice', { dayCount: checkAdviceDayCount })}
    </p>`;
  return html`<section>
    <h2>${t('report.prediction.title')}</h2>
    ${checkAdvice}
    <p><b>${t(`${profileKey}.name`)}.</b> ${t(`${profileKey}.description`)}</p>
    ${renderTable(columns, listForecastWindows(prediction))}
    <p class="caption">${t('report.prediction.source')} ${t('prediction.disclaimer')}</p>
  </section>`;
}

export function renderNotes(entries: DiaryEntry[], { t, dateFormatter }: Localization): Content {
  const levelNames = t('common.dayStates', { returnObjects: true });
  const [firstNote, ...otherNotes] = entries.map(
    ({ date, level, note }) =>
      html`<div class="note">
        <span>${dateFormatter.formatDate(date, 'medium')}</span>
        <span class="muted">${levelNames[level]}</span>
        <span class="user-text">${note}</span>
      </div>`,
  );
  // The section keeps the heading on one page with the first note.
  return [
    html`<section>
      <h2>${t('report.notes.title')}</h2>
      ${firstNote ?? html`<p>${t('report.notes.none')}</p>`}
    </section>`,
    otherNotes,
  ];
}
