import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useDeviceState';

import { ProfileEditor } from './components/ProfileEditor';
import { DeviceTypeField, PlacementDateField } from './components/ProfileFields';

export function PlacementScreen() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ProfileEditor
      title={t('profile.placement.title')}
      savedMessage={t('profile.placement.saved')}
      defaultPlacementDate={today}
    >
      <Text color="onSurfaceVariant">{t('profile.placement.introduction')}</Text>
      <PlacementDateField />
      <DeviceTypeField hint={t('profile.fields.deviceTypeHint')} />
    </ProfileEditor>
  );
}
