import { mdiAlertCircleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { isPlaced } from '@/domain/profile';
import { getStudyRange, STUDY_CONSENT_VERSION } from '@/domain/study';
import { getConsentKind } from '@/domain/upload';
import { useDateFormatter } from '@/hooks/useServices';
import { useStudyStatus } from '@/hooks/useStudy';
import { useUploads } from '@/hooks/useUploads';
import { useProfile } from '@/hooks/useUserData';

import { CONSENT_ICONS } from './consentIcons';
import { StudyConsentSheet } from './StudyConsentSheet';
import { WithdrawalSheet } from './WithdrawalSheet';

export function StudySection() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useNavigation();
  const profile = useProfile();
  const { state, action } = useStudyStatus();
  const hasFailedUpload = useUploads().some(
    (upload) => upload.hasFailed && getConsentKind(upload) === 'study',
  );
  const [openSheet, setOpenSheet] = useState<typeof action>(null);
  const closeSheet = () => setOpenSheet(null);
  const endDate = isPlaced(profile)
    ? formatDate(getStudyRange(profile.placementDate).endDate, 'long')
    : '';
  return (
    <>
      <RowGroup label={t('study.sectionLabel')}>
        <SwitchRow
          icon={CONSENT_ICONS.study}
          title={t('study.switchLabel')}
          caption={t(`study.states.${state}`, { endDate })}
          value={action === 'withdraw'}
          isDisabled={action === null}
          onChange={() => setOpenSheet(action)}
        />
        {hasFailedUpload && (
          <ListRow
            icon={mdiAlertCircleOutline}
            tone="error"
            title={t('study.reviewUploads')}
            onPress={() => navigation.navigate('SharedData')}
          />
        )}
      </RowGroup>
      {openSheet === 'join' && isPlaced(profile) && (
        <StudyConsentSheet placement={profile} onClose={closeSheet} />
      )}
      {openSheet === 'withdraw' && (
        <WithdrawalSheet
          consentKind="study"
          textVersion={STUDY_CONSENT_VERSION}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
