import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/localDate';
import { findPreviousDate, type Reminder } from '@/domain/reminder';
import { useDeviceState, useToday } from '@/hooks/useDeviceState';
import { useLayout } from '@/hooks/useLayout';
import { useDateFormatter } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';

import { formatDistance } from '../formatDistance';
import { DateTile } from './DateTile';

interface ReminderRowProps {
  reminder: Reminder;
  /** The date of the occurrence to show. */
  date: LocalDate;
}

export function ReminderRow({ reminder, date }: ReminderRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const { hasLargeText } = useLayout();
  const today = useToday();
  const previousDate = useDeviceState((currentTime) => findPreviousDate(reminder, currentTime));
  const tone = date === previousDate ? 'neutral' : 'primary';
  const isRepeating = reminder.repeat !== 'none';
  return (
    <ListRow
      leading={!hasLargeText && <DateTile date={date} tone={tone} />}
      title={reminder.title}
      caption={t('reminders.form.dateTime', {
        date: formatDate(date, 'long'),
        time: formatTime(reminder.time),
      })}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
    >
      {isRepeating && previousDate !== null && (
        <Caption>{t('reminders.lastDue', { date: formatDate(previousDate, 'medium') })}</Caption>
      )}
      <Row wrap gap="xs" style={styles.badges}>
        <Badge tone={tone} label={formatDistance(today, date, t)} />
        {isRepeating && <Badge tone="neutral" label={t(`reminders.repeat.${reminder.repeat}`)} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
