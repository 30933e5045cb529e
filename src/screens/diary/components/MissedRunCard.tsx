import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { LevelSelector } from '@/components/diary/LevelSelector';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getDayNumber } from '@/domain/dayNumber';
import {
  type Diary,
  type DiaryEntry,
  findEntry,
  getDayState,
  type Level,
  LEVELS,
  removeEntries,
  setLevels,
  upsertEntries,
} from '@/domain/diary';
import type { LocalDate } from '@/domain/localDate';
import type { MissedRun } from '@/domain/missedDays';
import type { DiaryUpdate } from '@/hooks/useDiaryMutation';
import { useDateFormatter } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';

interface BackfillProps {
  diary: Diary;
  placementDate: LocalDate;
  onUpdate: (update: DiaryUpdate) => void;
}

function MissedDayRow({
  date,
  diary,
  placementDate,
  onUpdate,
}: BackfillProps & { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const label = formatDate(date, 'weekdayDayMonth');
  const currentLevel = findEntry(diary, date)?.level ?? null;
  const toggleLevel = (level: Level) =>
    onUpdate((current, updatedAt) =>
      level === currentLevel
        ? removeEntries(current, [date])
        : setLevels(current, [date], level, updatedAt),
    );
  return (
    <Column gap="sm">
      <Row wrap style={styles.dayHeader}>
        <Text variant="titleSmall">{label}</Text>
        <Caption>{t('common.dayNumber', { dayNumber: getDayNumber(placementDate, date) })}</Caption>
      </Row>
      <LevelSelector label={label} value={currentLevel} onSelect={toggleLevel} isCompact />
    </Column>
  );
}

export function MissedRunCard({
  run,
  diary,
  placementDate,
  onUpdate,
}: BackfillProps & { run: MissedRun }) {
  const { t } = useTranslation();
  // The entries of the run before "Same for all"; `null` while there is nothing to undo.
  const [undoEntries, setUndoEntries] = useState<DiaryEntry[] | null>(null);
  const sharedLevel = LEVELS.find((level) =>
    run.every((date) => getDayState(diary, date) === level),
  );
  const runLabel = t('diary.backfill.sameForAll', { count: run.length });

  function setRunLevel(level: Level): void {
    setUndoEntries(undoEntries ?? run.flatMap((date) => findEntry(diary, date) ?? []));
    onUpdate((current, updatedAt) => setLevels(current, run, level, updatedAt));
  }

  function applyWithoutUndo(update: DiaryUpdate): void {
    setUndoEntries(null);
    onUpdate(update);
  }

  const undoAction = undoEntries && {
    label: t('common.actions.undo'),
    onPress: () =>
      applyWithoutUndo((current) => upsertEntries(removeEntries(current, run), undoEntries)),
  };

  return (
    <Card style={styles.card}>
      {run.length > 1 && (
        <>
          <Column gap="md">
            <CardTitle title={runLabel} action={undoAction} />
            <LevelSelector
              label={runLabel}
              value={sharedLevel ?? null}
              onSelect={setRunLevel}
              isCompact
            />
          </Column>
          <Divider bold />
        </>
      )}
      {run.map((date) => (
        <MissedDayRow
          key={date}
          date={date}
          diary={diary}
          placementDate={placementDate}
          onUpdate={applyWithoutUndo}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  dayHeader: { justifyContent: 'space-between', columnGap: spacing.sm },
});
