import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { SharedItemList } from '@/components/SharedItemList';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { TitledSheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { getStudyRange, type Placement } from '@/domain/study';
import { useLayout } from '@/hooks/useLayout';
import { useDateFormatter } from '@/hooks/useServices';
import { useStudyJoin } from '@/hooks/useStudy';

interface StudyConsentSheetProps {
  placement: Placement;
  /** Called after joining too. */
  onClose: () => void;
}

export function StudyConsentSheet({ placement, onClose }: StudyConsentSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { hasLargeText } = useLayout();
  const studyJoin = useStudyJoin();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hasPressedJoin, setHasPressedJoin] = useState(false);
  const endDate = formatDate(getStudyRange(placement.placementDate).endDate, 'long');
  const buttonStyle = !hasLargeText && styles.equalWidth;

  function joinStudy(): void {
    setHasPressedJoin(true);
    if (hasAgreed) {
      studyJoin.mutate(placement, {
        onSuccess: () => {
          onClose();
          showToast(t('study.consent.joined'));
        },
      });
    }
  }

  return (
    <TitledSheet
      title={t('study.consent.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={studyJoin.error} />
          <CheckboxRow
            label={t('study.consent.agreement')}
            value={hasAgreed}
            error={hasPressedJoin && !hasAgreed ? t('study.consent.agreementRequired') : undefined}
            onChange={setHasAgreed}
          />
          <Column gap="sm" style={!hasLargeText && styles.sideBySide}>
            <Button
              variant="tonal"
              label={t('study.consent.decline')}
              onPress={onClose}
              style={buttonStyle}
            />
            <Button
              variant="tonal"
              label={t('study.consent.join')}
              isBusy={studyJoin.isPending}
              onPress={joinStudy}
              style={buttonStyle}
            />
          </Column>
        </>
      }
    >
      <Text color="onSurfaceVariant">{t('study.consent.introduction')}</Text>
      <SharedItemList
        placement={placement}
        days={{
          title: t('study.consent.entries'),
          caption: t('study.consent.entriesCaption', { endDate }),
        }}
      />
      <Text color="onSurfaceVariant">{t('study.consent.recipients')}</Text>
      <Text color="onSurfaceVariant">{t('study.consent.notSent')}</Text>
    </TitledSheet>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
