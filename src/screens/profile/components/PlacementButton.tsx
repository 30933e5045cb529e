import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function PlacementButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button label={t('profile.placement.title')} onPress={() => navigation.navigate('Placement')} />
  );
}
