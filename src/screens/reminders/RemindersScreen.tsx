import { mdiBellOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/ui/MessageState';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabScreen } from '@/components/ui/Screen';
import type { Occurrence } from '@/domain/reminder';
import { useOccurrences } from '@/hooks/useReminders';

import { HibernationNotice } from './components/HibernationNotice';
import { PermissionBanner } from './components/PermissionBanner';
import { ReminderRow } from './components/ReminderRow';
import { SchedulingFailureBanner } from './components/SchedulingFailureBanner';
import { SuggestionList } from './components/SuggestionList';

function ReminderGroup({ label, occurrences }: { label: string; occurrences: Occurrence[] }) {
  if (occurrences.length === 0) {
    return null;
  }
  return (
    <RowGroup label={label}>
      {occurrences.map(({ reminder, date }) => (
        <ReminderRow key={reminder.id} reminder={reminder} date={date} />
      ))}
    </RowGroup>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcoming, earlier } = useOccurrences();
  const openEmptyForm = () => navigation.navigate('ReminderForm');
  return (
    <TabScreen
      title={t('common.tabs.Reminders')}
      action={{ icon: mdiPlus, label: t('reminders.add'), onPress: openEmptyForm }}
    >
      <PermissionBanner kinds={['reminder']} canRequest={upcoming.length > 0} />
      <SchedulingFailureBanner />
      {upcoming.length === 0 && earlier.length === 0 && (
        <MessageState
          icon={mdiBellOutline}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={{ label: t('reminders.empty.action'), onPress: openEmptyForm }}
        />
      )}
      <ReminderGroup label={t('reminders.upcoming')} occurrences={upcoming} />
      <HibernationNotice upcoming={upcoming} />
      <SuggestionList />
      <ReminderGroup label={t('reminders.earlier')} occurrences={earlier} />
    </TabScreen>
  );
}
