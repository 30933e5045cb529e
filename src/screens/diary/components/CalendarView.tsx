import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Legend } from '@/components/diary/Legend';
import { Banner } from '@/components/ui/Banner';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { getEditableRange, getMonthLimits } from '@/domain/calendar';
import { countDays, DAY_STATES, hasEntries } from '@/domain/diary';
import {
  getMonthKey,
  getMonthRange,
  intersectRanges,
  type LocalDate,
  type MonthKey,
} from '@/domain/localDate';
import { useToday } from '@/hooks/useDeviceState';
import { useLayout } from '@/hooks/useLayout';
import { useDiary, useProfile } from '@/hooks/useUserData';
import { spacing } from '@/theme/metrics';

import { EntrySheet } from './EntrySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

export function CalendarView() {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { placementDate } = useProfile();
  const diary = useDiary();
  const today = useToday();
  // `null` follows the current month across midnight.
  const [selectedMonthKey, setSelectedMonthKey] = useState<MonthKey | null>(null);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const currentMonthKey = getMonthKey(today);
  const monthKey = selectedMonthKey ?? currentMonthKey;
  const editableRange = getEditableRange(placementDate, today);
  const counts = countDays(diary, intersectRanges(getMonthRange(monthKey), editableRange));

  return (
    <>
      {!hasEntries(diary) && <Banner tone="primary" message={t('diary.empty')} />}
      <Card style={[styles.card, isNarrow && styles.fullWidth]}>
        <MonthHeader
          monthKey={monthKey}
          limits={getMonthLimits(diary, placementDate, today)}
          onChange={(nextKey) => setSelectedMonthKey(nextKey === currentMonthKey ? null : nextKey)}
        />
        <MonthGrid
          monthKey={monthKey}
          diary={diary}
          editableRange={editableRange}
          today={today}
          onOpenDate={setOpenDate}
        />
        <Caption align="center" style={styles.totals}>
          {t('diary.table.counts', counts)}
        </Caption>
      </Card>
      <Legend items={DAY_STATES} />
      {openDate !== null && <EntrySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  // Seven cells of 44 points need the page margins too.
  fullWidth: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.xs, borderRadius: 0 },
  totals: { padding: spacing.sm },
});
