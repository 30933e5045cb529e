import { useTranslation } from 'react-i18next';

import { DayStateMark } from '@/components/diary/Legend';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DiaryEntry } from '@/domain/diary';
import { useToday } from '@/hooks/useDeviceState';

/** Shows an entry that cannot be edited, and the reason. */
export function EntrySummary({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Row gap="md">
        <DayStateMark state={entry.level} size={36} />
        <Text variant="titleMedium">{t(`common.dayStates.${entry.level}`)}</Text>
      </Row>
      {entry.note !== '' && <Text variant="bodyLarge">{entry.note}</Text>}
      <Banner
        tone="neutral"
        message={t(entry.date > today ? 'diary.entry.afterToday' : 'diary.entry.beforePlacement')}
      />
    </>
  );
}
