import {
  mdiAccountOutline,
  mdiBellOutline,
  mdiCalendarMonthOutline,
  mdiChartTimelineVariant,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';
import type { DiaryEntry } from '@/domain/diary';
import { getActivePrediction } from '@/domain/prediction';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import type { Backup } from '@/services/backup/backupFormat';

const MAX_LISTED_TITLE_COUNT = 2;

/** `entries` must be sorted by date. */
export function EntriesRow({ entries }: { entries: DiaryEntry[] }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useDateFormatter();
  const startDate = entries.at(0)?.date;
  const endDate = entries.at(-1)?.date;
  if (startDate === undefined || endDate === undefined) {
    return (
      <DetailRow
        icon={mdiCalendarMonthOutline}
        title={t('common.tabs.Diary')}
        caption={t('backup.contents.noEntries')}
      />
    );
  }
  const dates =
    startDate === endDate ? formatDate(endDate, 'medium') : formatDateRange({ startDate, endDate });
  const noteCount = entries.filter(({ note }) => note !== '').length;
  return (
    <DetailRow
      icon={mdiCalendarMonthOutline}
      title={t('backup.contents.entries', { count: entries.length })}
      caption={
        noteCount > 0 ? t('backup.contents.datesWithNotes', { dates, count: noteCount }) : dates
      }
    />
  );
}

type BackupContentsProps = Pick<Backup, 'profile' | 'entries' | 'reminders' | 'prediction'>;

export function BackupContents({ profile, entries, reminders, prediction }: BackupContentsProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatTimestamp = useFormatTimestamp();
  const activePrediction = getActivePrediction(prediction, profile);
  const placement =
    profile.placementDate === null
      ? t('profile.notPlaced')
      : t('profile.placedOn', { date: formatDate(profile.placementDate, 'medium') });
  const titles = reminders
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .map(({ title }) => title)
    .join(', ');
  return (
    <>
      <EntriesRow entries={entries} />
      <DetailRow
        icon={mdiAccountOutline}
        title={t('backup.contents.profile')}
        caption={`${profile.nickname} · ${placement}`}
      />
      {reminders.length > 0 && (
        <DetailRow
          icon={mdiBellOutline}
          title={t('backup.contents.reminders', { count: reminders.length })}
          caption={reminders.length > MAX_LISTED_TITLE_COUNT ? `${titles}, …` : titles}
        />
      )}
      {activePrediction && (
        <DetailRow
          icon={mdiChartTimelineVariant}
          title={t('backup.contents.prediction')}
          caption={t('backup.contents.unlockedOn', {
            date: formatTimestamp(activePrediction.requestedAt),
          })}
        />
      )}
    </>
  );
}
