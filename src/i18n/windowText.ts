import type { TFunction } from 'i18next';

import type { DayCountEstimate } from '@/domain/prediction';
import type { TimelineWindow } from '@/domain/timeline';
import type { DiaryWindow } from '@/domain/windows';

export function formatDayRange(
  t: TFunction,
  { firstDayNumber, lastDayNumber }: Pick<DiaryWindow, 'firstDayNumber' | 'lastDayNumber'>,
): string {
  return t('common.dayRange', { firstDayNumber, lastDayNumber });
}

export function formatEstimate(
  t: TFunction,
  { expectedDayCount, lowerBound, upperBound }: DayCountEstimate,
  isPast: boolean,
): string {
  return t(isPast ? 'prediction.pastEstimate' : 'prediction.estimate', {
    count: expectedDayCount,
    lowerBound,
    upperBound,
  });
}

/** Returns the text alternative of a table row or a bar. */
export function describeWindow(t: TFunction, window: TimelineWindow): string {
  const { counts, estimate } = window;
  const parts = [
    counts && t('diary.table.counts', counts),
    estimate && `${t('diary.forecast')} ${formatEstimate(t, estimate, false)}`,
  ];
  return `${formatDayRange(t, window)}: ${parts.filter(Boolean).join('. ')}`;
}
