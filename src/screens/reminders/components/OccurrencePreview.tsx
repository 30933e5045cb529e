import { mdiBellOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listNextDates, type Schedule } from '@/domain/reminder';
import { useCurrentTime } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';

const PREVIEW_DATE_COUNT = 3;

export function OccurrencePreview({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const dates = listNextDates(schedule, useCurrentTime(), PREVIEW_DATE_COUNT);
  if (dates.length === 0) {
    return null;
  }
  const time = formatTime(schedule.time);
  return (
    <Card tone="neutral">
      <Column gap="sm">
        <Text variant="labelMedium" color="onSurfaceVariant">
          {t('reminders.form.preview')}
        </Text>
        {dates.map((date) => (
          <Row key={date} gap="sm">
            <Icon path={mdiBellOutline} size={18} color="primary" />
            <Text>{t('reminders.form.dateTime', { date: formatDate(date, 'full'), time })}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
