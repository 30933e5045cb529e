import { mdiCellphone, mdiCloudOffOutline, mdiCloudOutline, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { DetailRow } from '@/components/ui/DetailRow';
import { TitledSheet } from '@/components/ui/Sheet';
import { useDataDeletion } from '@/hooks/useDeletion';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useIsSignInRequired } from '@/hooks/useServices';

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignInRequired = useIsSignInRequired();
  const deletion = useDataDeletion();
  // The button opens under the finger, so a double tap on the row must not be enough to delete.
  const [hasConfirmed, setHasConfirmed] = useState(false);

  function openScreen(name: 'Export' | 'SignIn'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <TitledSheet
      title={t('privacy.deletion.title')}
      subtitle={t('privacy.deletion.message')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            variant="tonal"
            label={t('privacy.deletion.exportFirst')}
            onPress={() => openScreen('Export')}
          />
          <CheckboxRow
            label={t('privacy.deletion.acknowledgement')}
            value={hasConfirmed}
            onChange={setHasConfirmed}
          />
          <Button
            variant="destructive"
            icon={mdiTrashCanOutline}
            label={t(`privacy.deletion.${isSignInRequired ? 'confirmPhoneOnly' : 'confirm'}`)}
            isDisabled={!hasConfirmed}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <DetailRow
        icon={mdiCellphone}
        title={t('privacy.deletion.phoneTitle')}
        caption={t('privacy.deletion.phoneCaption')}
      />
      {isSignInRequired ? (
        <Banner
          tone="warning"
          message={t('privacy.deletion.signInRequired')}
          action={{ label: t('common.actions.signIn'), onPress: () => openScreen('SignIn') }}
        />
      ) : (
        <DetailRow
          icon={mdiCloudOutline}
          title={t('privacy.deletion.serverTitle')}
          caption={t('privacy.deletion.serverCaption')}
        />
      )}
      {!isOnline && !isSignInRequired && (
        <Banner tone="neutral" icon={mdiCloudOffOutline} message={t('privacy.deletion.offline')} />
      )}
      <Caption>{t('privacy.deletion.keptFiles')}</Caption>
    </TitledSheet>
  );
}
