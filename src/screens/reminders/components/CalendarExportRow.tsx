import { mdiCalendarExportOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findNextDate, type Reminder } from '@/domain/reminder';
import { useCurrentTime } from '@/hooks/useDeviceState';
import { useShareCalendarFile } from '@/hooks/useReminders';
import { useUserData } from '@/hooks/useUserData';

interface CalendarExportRowProps {
  reminder: Reminder;
  hasUnsavedChanges: boolean;
}

export function CalendarExportRow({ reminder, hasUnsavedChanges }: CalendarExportRowProps) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const showsDetails = useUserData((data) => data.settings.showsNotificationDetails);
  const summary = showsDetails ? reminder.title : t('reminders.calendar.neutralSummary');
  const shareMutation = useShareCalendarFile(reminder, summary);
  if (findNextDate(reminder, currentTime) === null) {
    return null;
  }
  const row = { icon: mdiCalendarExportOutline, title: t('reminders.calendar.action') };
  return (
    <>
      <RowGroup>
        {hasUnsavedChanges ? (
          <ListRow {...row} tone="neutral" caption={t('reminders.calendar.unsavedCaption')} />
        ) : (
          <ListRow
            {...row}
            caption={t('reminders.calendar.caption', { summary })}
            onPress={shareMutation.mutate}
          />
        )}
      </RowGroup>
      <ErrorBanner error={shareMutation.error} />
    </>
  );
}
