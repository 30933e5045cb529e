import { mdiBellRingOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { findPreviousDate, type Schedule, type SuggestionKind } from '@/domain/reminder';
import { findReplacementDate } from '@/domain/reminderSuggestions';
import { useCurrentTime } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';

/** Names the occurrence that a notification announced, since the fields show the next one. */
export function PreviousOccurrenceBanner({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const currentTime = useCurrentTime();
  const date = findPreviousDate(schedule, currentTime);
  if (date === null) {
    return null;
  }
  const isToday = date === currentTime.today;
  return (
    <Banner
      tone={isToday ? 'primary' : 'neutral'}
      icon={mdiBellRingOutline}
      message={t(isToday ? 'reminders.form.dueToday' : 'reminders.form.dueEarlier', {
        date: formatDate(date, 'long'),
        time: formatTime(schedule.time),
      })}
    />
  );
}

export function SuggestionAdvice({ kind }: { kind: SuggestionKind }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const replacementDate = findReplacementDate(useProfile());
  return (
    <Banner
      tone="primary"
      message={t(`reminders.suggestions.${kind}.advice`, {
        date: replacementDate && formatDate(replacementDate, 'long'),
      })}
    />
  );
}
