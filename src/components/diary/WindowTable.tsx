import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { isDateInRange } from '@/domain/localDate';
import type { TimelineWindow } from '@/domain/timeline';
import { useToday } from '@/hooks/useDeviceState';
import { useLayout } from '@/hooks/useLayout';
import { useDateFormatter } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ForecastMark } from './Legend';
import { describeWindow, formatDayRange, formatEstimate } from '@/i18n/windowText';

const COUNT_COLUMNS = ['bleeding', 'spotting', 'notRecorded'] as const;
/** A timeline up to day 270 is shown whole. A longer one starts with its newest rows. */
const MAX_UNCOLLAPSED_ROW_COUNT = 9;
const COLLAPSED_ROW_COUNT = 6;

function WindowRow({ window }: { window: TimelineWindow }) {
  const { t } = useTranslation();

  const { hasLargeText, isNarrow } = useLayout();
  const { formatDateRange } = useDateFormatter();
  const today = useToday();
  const { counts, estimate } = window;
  const dateRange = formatDateRange(window);
  return (
    <Column
      accessible
      role="listitem"
      aria-label={`${describeWindow(t, window)}. ${dateRange}`}
      gap="xs"
      style={styles.row}
    >
      <Row>
        <Text variant="titleSmall" style={styles.title}>
          {isNarrow && !hasLargeText
            ? `${window.firstDayNumber}–${window.lastDayNumber}`
            : formatDayRange(t, window)}
        </Text>
        {counts &&
          !hasLargeText &&
          COUNT_COLUMNS.map((column) => (
            <Text
              key={column}
              variant="titleSmall"
              color={counts[column] === 0 ? 'textMuted' : 'onSurface'}
              align="right"
              style={styles.cell}
            >
              {counts[column]}
            </Text>
          ))}
      </Row>
      <Row gap="sm" wrap>
        <Caption>{dateRange}</Caption>
        {isDateInRange(today, window) && <Badge label={t('diary.table.inProgress')} />}
      </Row>
      {counts &&
        hasLargeText &&
        COUNT_COLUMNS.map((column) => (
          <Text key={column}>{`${t(`common.dayStates.${column}`)}: ${counts[column]}`}</Text>
        ))}
      {estimate && (
        <Row gap="sm">
          <ForecastMark />
          <Caption>{formatEstimate(t, estimate, window.endDate < today)}</Caption>
        </Row>
      )}
    </Column>
  );
}

export function WindowTable({ timeline }: { timeline: readonly TimelineWindow[] }) {
  const { t } = useTranslation();
  const { hasLargeText, isNarrow } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && timeline.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const windows = isCollapsed ? timeline.slice(-COLLAPSED_ROW_COUNT) : timeline;
  return (
    <Column gap="sm" style={styles.table}>
      {isCollapsed && (
        <Button
          variant="text"
          label={t('diary.table.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!hasLargeText && (
        <Row aria-hidden style={styles.header}>
          {isNarrow && (
            <Text variant="labelSmall" color="textMuted" style={styles.title}>
              {t('report.windows.days')}
            </Text>
          )}
          {COUNT_COLUMNS.map((column) => (
            <Text
              key={column}
              variant="labelSmall"
              color="textMuted"
              align="right"
              maxFontSizeMultiplier={1.1}
              style={styles.cell}
            >
              {t(`common.dayStates.${column}`)}
            </Text>
          ))}
        </Row>
      )}
      <Column role="list">
        {windows.map((window, index) => (
          <Fragment key={window.windowNumber}>
            {(index > 0 || !hasLargeText) && <Divider bold />}
            <WindowRow window={window} />
          </Fragment>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: -spacing.md },
  header: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
  cell: { flexShrink: 0, width: '20%', minWidth: 56 },
});
