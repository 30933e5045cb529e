import { useTranslation } from 'react-i18next';

import type { DiaryEntry } from '@/domain/diary';
import type { PlacedProfile } from '@/domain/profile';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import { useDateFormatter } from '@/hooks/useServices';
import type { BackupComparison } from '@/services/backup/compareBackup';

import { ConflictGroup } from './ConflictGroup';
import { SummaryCard } from './SummaryCard';

export function ConflictCard({ comparison }: { comparison: BackupComparison }) {
  const { entries, reminders, nicknameConflict, placementConflict, settingsConflict } = comparison;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();

  function formatPlacement({ placementDate, deviceType }: PlacedProfile): string {
    return `${formatDate(placementDate, 'medium')}\n${t(`common.deviceTypes.${deviceType}`)}`;
  }

  function formatEntry({ date, level, note }: DiaryEntry): string {
    return `${formatDate(date, 'medium')}\n${t(`common.dayStates.${level}`)}\n${note}`.trim();
  }

  function formatReminder({ title, firstDueDate, time, repeat }: Reminder): string {
    const firstDueTime = `${formatDate(firstDueDate, 'medium')}, ${formatTime(time)}`;
    const repeatRule = repeat === 'none' ? '' : t(`reminders.repeat.${repeat}`);
    return `${title}\n${firstDueTime}\n${repeatRule}`.trim();
  }

  function formatSettings(settings: Settings): string {
    const time = formatTime(settings.dailyReminderTime);
    const labels = [
      settings.isDailyReminderEnabled && t('backup.settings.dailyReminder', { time }),
      settings.areGemNotificationsEnabled && t('backup.settings.gems'),
      settings.showsNotificationDetails && t('backup.settings.details'),
    ].filter(Boolean);
    return labels.length > 0 ? labels.join('\n') : t('backup.settings.allOff');
  }

  return (
    <SummaryCard
      title={t('backup.conflicts.title')}
      description={t('backup.conflicts.description')}
    >
      {placementConflict && (
        <ConflictGroup
          title={t('backup.conflicts.placement')}
          conflicts={[placementConflict]}
          formatValue={formatPlacement}
        />
      )}
      {entries.conflicts.length > 0 && (
        <ConflictGroup
          title={t('backup.conflicts.entries', { count: entries.conflicts.length })}
          conflicts={entries.conflicts}
          formatValue={formatEntry}
        />
      )}
      {reminders.conflicts.length > 0 && (
        <ConflictGroup
          title={t('backup.conflicts.reminders', { count: reminders.conflicts.length })}
          conflicts={reminders.conflicts}
          formatValue={formatReminder}
        />
      )}
      {nicknameConflict && (
        <ConflictGroup
          title={t('backup.conflicts.nickname')}
          conflicts={[nicknameConflict]}
          formatValue={String}
        />
      )}
      {settingsConflict && (
        <ConflictGroup
          title={t('backup.conflicts.settings')}
          conflicts={[settingsConflict]}
          formatValue={formatSettings}
        />
      )}
    </SummaryCard>
  );
}
