import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useOccurrences } from '@/hooks/useReminders';

import { ReminderRow } from './ReminderRow';
import { SchedulingFailureBanner } from './SchedulingFailureBanner';

export function NextReminderCard() {
  const { t } = useTranslation();
  const [nextOccurrence] = useOccurrences().upcoming;
  return (
    <>
      {nextOccurrence && (
        <RowGroup label={t('reminders.next')}>
          <ReminderRow reminder={nextOccurrence.reminder} date={nextOccurrence.date} />
        </RowGroup>
      )}
      <SchedulingFailureBanner />
    </>
  );
}
