import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/ChoiceRows';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRestoreBackup } from '@/hooks/useBackup';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useIsStudyParticipant } from '@/hooks/useStudy';
import { useActivePrediction, useHasProfile } from '@/hooks/useUserData';
import { hasConflicts, MERGE_SIDES } from '@/services/backup/compareBackup';
import type { RestorePreview } from '@/services/backup/restore';

import { BackupContents } from './BackupContents';
import { ConflictCard } from './ConflictCard';
import { SummaryCard } from './SummaryCard';

function describeAdditions({ newEntryCount, hasChanges }: RestorePreview, t: TFunction): string {
  if (!hasChanges) {
    return t('backup.restore.noChanges');
  }
  return newEntryCount > 0
    ? t('backup.restore.newEntries', { count: newEntryCount })
    : t('backup.restore.noNewEntries');
}

interface RestoreReviewProps {
  preview: RestorePreview;
  onPickAnother: () => void;
}

/** Shows what a backup holds and where it differs from the phone, and restores it on request. */
export function RestoreReview({ preview, onPickAnother }: RestoreReviewProps) {
  const { backup, comparison, defaultSide, hasChanges } = preview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useFormatTimestamp();
  const hasProfile = useHasProfile();
  const hasPrediction = useActivePrediction() !== null;
  const isStudyParticipant = useIsStudyParticipant();
  const [side, setSide] = useState(defaultSide);
  const mutation = useRestoreBackup(backup, () => showToast(t('backup.restore.restored')));
  const title = t('backup.restore.backupDate', { date: formatTimestamp(backup.exportedAt) });
  useAnnouncement(title);

  const needsChoice = hasConflicts(comparison);
  const changesPlacement = side === 'backup' && comparison.placementConflict !== null;
  const endsStudy = changesPlacement && isStudyParticipant;

  function restoreBackup(): void {
    // Storing the first profile replaces the navigator, which then has no screen to return to.
    mutation.mutate(side, { onSuccess: hasProfile ? () => navigation.goBack() : undefined });
  }

  const actions = (
    <>
      <ErrorBanner error={mutation.error} />
      {hasChanges ? (
        <Button
          label={t(endsStudy ? 'backup.restore.confirmStudyEnd' : 'backup.restore.confirm')}
          isBusy={mutation.isPending}
          onPress={restoreBackup}
        />
      ) : (
        <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
      )}
      <Button
        variant="text"
        label={t('backup.restore.pickAnother')}
        isDisabled={mutation.isPending}
        onPress={onPickAnother}
      />
    </>
  );

  // Pinned actions could be pressed while the choice and its warnings are still off screen.
  return (
    <Screen title={t('backup.restore.title')} footer={needsChoice ? undefined : actions}>
      <SummaryCard title={title} description={describeAdditions(preview, t)}>
        <BackupContents {...backup} />
      </SummaryCard>
      {needsChoice && (
        <>
          <ConflictCard comparison={comparison} />
          <SummaryCard
            title={t('backup.choice.question')}
            description={t('backup.choice.description')}
          >
            <RadioGroup
              label={t('backup.choice.question')}
              options={MERGE_SIDES.map((value) => ({ value, label: t(`backup.choice.${value}`) }))}
              value={side}
              onChange={setSide}
            />
          </SummaryCard>
          {endsStudy && <Banner tone="warning" message={t('profile.change.study')} />}
          {changesPlacement && hasPrediction && (
            <Banner tone="warning" message={t('backup.conflicts.predictionWarning')} />
          )}
          {actions}
        </>
      )}
    </Screen>
  );
}
