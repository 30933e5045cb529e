import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DiaryEntry } from '@/domain/diary';
import { listForecastWindows } from '@/domain/prediction';
import type { ReferencePeriod } from '@/domain/referencePeriods';
import type { Report } from '@/domain/report';
import { useDateFormatter } from '@/hooks/useServices';
import { formatDayRange, formatEstimate } from '@/i18n/windowText';
import { describePattern, formatBounds, formatDayCountBounds } from '@/services/report/reportText';

const INITIAL_ITEM_COUNT = 4;
const ITEM_COUNT_INCREMENT = 50;

export function PreviewSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="titleMedium" color="primary">
        {title}
      </Text>
      {children}
    </Column>
  );
}

interface PaginatedListProps<Item> {
  items: Item[];
  emptyMessage: string;
  renderItem: (item: Item) => ReactElement;
}

/** Renders further items on request, so that 8 years open as fast as 90 days. */
function PaginatedList<Item>({ items, emptyMessage, renderItem }: PaginatedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {items.length === 0 && <Text>{emptyMessage}</Text>}
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('report.preview.showMore', { remainingCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + ITEM_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}

export function PeriodsSection({ periods }: { periods: ReferencePeriod[] }) {
  const { t } = useTranslation();
  return (
    <PreviewSection title={t('report.periods.title')}>
      <PaginatedList
        items={periods}
        emptyMessage={t('report.periods.none')}
        renderItem={(period) => (
          <Column key={period.startDate} accessible>
            <Text variant="titleSmall">
              {formatDayRange(t, period)}: {describePattern(period.pattern, t)}
            </Text>
            <Caption>{t('diary.table.counts', period.counts)}</Caption>
            <Caption>
              {t('report.preview.episodes', {
                episodeCount: formatBounds(period.pattern.episodeCount),
                longestEpisode: formatDayCountBounds(period.pattern.longestEpisodeDayCount, t),
              })}
            </Caption>
          </Column>
        )}
      />
    </PreviewSection>
  );
}

export function PredictionSection({ report }: { report: Report }) {
  const { prediction, checkAdviceDayCount, creationDate } = report;
  const { t } = useTranslation();
  if (prediction === null) {
    return null;
  }
  return (
    <PreviewSection title={t('report.prediction.title')}>
      {checkAdviceDayCount !== null && (
        <Banner
          tone="warning"
          title={t('prediction.unlocked.checkAdviceTitle')}
          message={t('prediction.unlocked.checkAdvice', { dayCount: checkAdviceDayCount })}
        />
      )}
      <Text variant="titleSmall">
        {t(`prediction.profiles.${prediction.bleedingProfile}.name`)}
      </Text>
      {listForecastWindows(prediction).map((window) => (
        <Column key={window.windowNumber} accessible>
          <Caption>{formatDayRange(t, window)}</Caption>
          <Text>{formatEstimate(t, window, window.endDate < creationDate)}</Text>
        </Column>
      ))}
      <Caption>{t('prediction.disclaimer')}</Caption>
    </PreviewSection>
  );
}

export function NotesSection({ entries }: { entries: DiaryEntry[] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <PreviewSection title={t('report.notes.title')}>
      <PaginatedList
        items={entries}
        emptyMessage={t('report.notes.none')}
        renderItem={({ date, level, note }) => (
          <Column key={date} accessible>
            <Caption>
              {formatDate(date, 'medium')} · {t(`common.dayStates.${level}`)}
            </Caption>
            <Text>{note}</Text>
          </Column>
        )}
      />
    </PreviewSection>
  );
}
