import { useTranslation } from 'react-i18next';

import { ProfileEditor } from './components/ProfileEditor';
import { DeviceTypeField, NicknameField, PlacementDateField } from './components/ProfileFields';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('profile.edit.title')} savedMessage={t('profile.edit.saved')}>
      <NicknameField returnKeyType="done" />
      <PlacementDateField isOptional />
      <DeviceTypeField hint={t('profile.fields.deviceTypeHint')} />
    </ProfileEditor>
  );
}
