import type { TFunction } from 'i18next';

import type { BleedingPattern, Bounds } from '@/domain/bleedingPattern';
import { getRangeLength } from '@/domain/localDate';
import { getCoveredDays, type Report } from '@/domain/report';
import type { Localization } from '@/i18n/localization';

interface HeaderField {
  label: string;
  value: string;
}

/** Returns who and what the report is about, for the preview and the PDF. */
export function listHeaderFields(
  report: Report,
  { t, dateFormatter }: Localization,
): HeaderField[] {
  const { nickname, placementDate, deviceType } = report.profile;
  const { firstDayNumber, lastDayNumber } = getCoveredDays(report);
  const dayCount = t('common.dayCount', { count: getRangeLength(report.range) });
  return [
    { label: t('report.headerFields.nickname'), value: nickname },
    {
      label: t('report.headerFields.placementDate'),
      value: dateFormatter.formatDate(placementDate, 'long'),
    },
    { label: t('report.headerFields.device'), value: t(`common.deviceTypes.${deviceType}`) },
    {
      label: t('report.headerFields.days'),
      value: `${firstDayNumber}–${lastDayNumber} (${dayCount})`,
    },
  ];
}

export function formatBounds({ min, max }: Bounds): string {
  return min === max ? String(min) : `${min}–${max}`;
}

export function formatDayCountBounds(bounds: Bounds, t: TFunction): string {
  return bounds.min === bounds.max
    ? t('common.dayCount', { count: bounds.min })
    : t('report.periods.dayCountBounds', { ...bounds });
}

export function describePattern({ category, isProlonged }: BleedingPattern, t: TFunction): string {
  if (category === null) {
    return t(isProlonged ? 'report.patterns.openAndProlonged' : 'report.patterns.open');
  }
  const name = t(`report.patterns.${category}`);
  if (isProlonged === null) {
    return t('report.patterns.withProlongedOpen', { name });
  }
  return isProlonged ? t('report.patterns.withProlonged', { name }) : name;
}
