import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/ChoiceRows';
import { Text } from '@/components/ui/Text';
import type { DiaryEntry } from '@/domain/diary';
import type { PlacedProfile } from '@/domain/profile';
import type { Reminder } from '@/domain/reminder';
import { useDateFormatter } from '@/hooks/useServices';
import {
  type BackupComparison,
  MERGE_SIDES,
  type MergeSide,
} from '@/services/backup/compareBackup';

import { ConflictGroup } from './ConflictGroup';
import { SummaryCard } from './SummaryCard';

interface ConflictCardProps {
  comparison: BackupComparison;
  side: MergeSide;
  onChangeSide: (side: MergeSide) => void;
}

/** Lists the conflicts between phone and backup, and takes one choice for all of them. */
export function ConflictCard({ comparison, side, onChangeSide }: ConflictCardProps) {
  const { entries, reminders, nicknameConflict, placementConflict } = comparison;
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
      {comparison.hasSettingsConflict && (
        <Text variant="titleSmall">{t('backup.conflicts.settings')}</Text>
      )}
      <RadioGroup
        label={t('backup.conflicts.title')}
        options={MERGE_SIDES.map((value) => ({
          value,
          label: t(`backup.conflicts.choices.${value}`),
        }))}
        value={side}
        onChange={onChangeSide}
      />
    </SummaryCard>
  );
}
