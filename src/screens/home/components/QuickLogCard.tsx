import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelSelector } from '@/components/diary/LevelSelector';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { findEntry, hasEntries, setLevels } from '@/domain/diary';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/hooks/useDeviceState';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useLayout } from '@/hooks/useLayout';
import { useDiary } from '@/hooks/useUserData';
import { EntrySheet } from '@/screens/diary/components/EntrySheet';

export function QuickLogCard() {
  const { t } = useTranslation();
  const { updateDiary, error } = useDiaryMutation();
  const { hasLargeText } = useLayout();
  const diary = useDiary();
  const today = useToday();
  // The sheet keeps the date that it was opened for when midnight passes.
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const entry = findEntry(diary, today);
  const title = t('home.quickLog.title');
  const noteAction = entry && {
    label: t(entry.note === '' ? 'home.quickLog.addNote' : 'home.quickLog.editNote'),
    onPress: () => setOpenDate(today),
  };

  return (
    <Card>
      <CardTitle title={title} action={hasLargeText ? null : noteAction} />
      <LevelSelector
        label={title}
        value={entry?.level ?? null}
        onSelect={(level) =>
          void updateDiary((current, updatedAt) => setLevels(current, [today], level, updatedAt))
        }
      />
      {/* In the title, a large action would wrap and move the tiles under the finger. */}
      {hasLargeText && noteAction && <Button variant="text" {...noteAction} />}
      {!hasEntries(diary) && <Caption>{t('common.levelDefinitions')}</Caption>}
      <ErrorBanner error={error} />
      {openDate !== null && <EntrySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Card>
  );
}
