import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listCalendarWeeks } from '@/domain/calendar';
import { type Diary, getDayState } from '@/domain/diary';
import {
  type DateRange,
  getMonthKey,
  isDateInRange,
  type LocalDate,
  type MonthKey,
} from '@/domain/localDate';
import { useDateFormatter } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';

import { DayCell } from './DayCell';

interface MonthGridProps {
  monthKey: MonthKey;
  diary: Diary;
  editableRange: DateRange;
  today: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

export function MonthGrid({ monthKey, diary, editableRange, today, onOpenDate }: MonthGridProps) {
  const { firstDayOfWeek, formatDate } = useDateFormatter();
  const weeks = listCalendarWeeks(monthKey, firstDayOfWeek);

  // Cells are keyed by position, so that a month change updates them instead of remounting them.
  function renderCell(date: LocalDate, columnIndex: number) {
    if (getMonthKey(date) !== monthKey) {
      return <Column key={columnIndex} fill />;
    }
    const state = getDayState(diary, date);
    return (
      <DayCell
        key={columnIndex}
        date={date}
        state={state}
        isToday={date === today}
        isDisabled={state === 'notRecorded' && !isDateInRange(date, editableRange)}
        onPress={onOpenDate}
      />
    );
  }

  return (
    <View>
      <Row aria-hidden>
        {weeks[0]?.map((date, columnIndex) => (
          <Text
            key={columnIndex}
            variant="labelSmall"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      {weeks.map((dates, rowIndex) => (
        <Row key={rowIndex}>{dates.map(renderCell)}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
