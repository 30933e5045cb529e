import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { BASELINE_DAY_COUNT, getDateOfDay } from '@/domain/dayNumber';
import { countDays } from '@/domain/diary';
import { type Eligibility, REQUIRED_ENTRY_COUNT } from '@/domain/eligibility';
import { getBackfillRange } from '@/domain/missedDays';
import type { PlacedProfile } from '@/domain/profile';
import { useToday } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import { useDiary } from '@/hooks/useUserData';

import { BaselineRing } from './BaselineRing';
import { StatusCard } from './StatusCard';

interface ConditionRowProps {
  isMet: boolean;
  title: string;
  caption: string;
}

function ConditionRow({ isMet, ...text }: ConditionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...text}
      leading={
        <View
          accessible
          role="img"
          aria-label={t(isMet ? 'prediction.locked.met' : 'prediction.locked.unmet')}
        >
          <Icon
            path={isMet ? mdiCheckCircle : mdiCircleOutline}
            size={24}
            color={isMet ? 'primary' : 'outline'}
          />
        </View>
      }
    />
  );
}

interface LockedViewProps {
  profile: PlacedProfile;
  eligibility: Eligibility;
}

export function LockedView({ profile, eligibility }: LockedViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useNavigation();
  const {
    dayNumber,
    baselineEntryCount: entryCount,
    hasCompletedBaseline,
    hasEnoughEntries,
    hasSupportedDevice,
  } = eligibility;
  const date = formatDate(getDateOfDay(profile.placementDate, BASELINE_DAY_COUNT), 'long');
  const { notRecorded } = countDays(
    useDiary(),
    getBackfillRange('baseline', profile.placementDate, useToday()),
  );

  return (
    <>
      <StatusCard
        illustration={<BaselineRing dayNumber={dayNumber} />}
        title={t('prediction.locked.title')}
        message={t('prediction.locked.message')}
      />
      <RowGroup label={t('prediction.locked.checklistTitle')}>
        {hasCompletedBaseline ? (
          <ConditionRow isMet title={t('prediction.locked.dayReached')} caption={date} />
        ) : (
          <ConditionRow
            isMet={false}
            title={t('prediction.locked.dayPending')}
            caption={t('prediction.locked.dayPendingCaption', {
              count: BASELINE_DAY_COUNT - dayNumber,
              date,
            })}
          />
        )}
        {hasEnoughEntries ? (
          <ConditionRow
            isMet
            title={t('prediction.locked.enoughEntries', { entryCount })}
            caption={t('prediction.locked.enoughEntriesCaption')}
          />
        ) : (
          <ConditionRow
            isMet={false}
            title={t('prediction.locked.entries', { entryCount })}
            caption={t('prediction.locked.missingEntriesCaption', {
              count: REQUIRED_ENTRY_COUNT - entryCount,
            })}
          />
        )}
        <ConditionRow
          isMet={hasSupportedDevice}
          title={t('prediction.locked.supportedDevice')}
          caption={
            hasSupportedDevice
              ? t(`common.deviceTypes.${profile.deviceType}`)
              : t('prediction.locked.unsupportedDeviceCaption')
          }
        />
      </RowGroup>
      {!hasEnoughEntries && notRecorded > 0 && (
        <Button
          variant="tonal"
          label={t('diary.backfill.title')}
          onPress={() => navigation.navigate('Backfill', { scope: 'baseline' })}
        />
      )}
      {!hasSupportedDevice && (
        <Button
          variant="tonal"
          label={t('prediction.locked.changeDevice')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      )}
    </>
  );
}
