import {
  mdiBellPlusOutline,
  mdiCommentQuestionOutline,
  mdiFoodAppleOutline,
  mdiShieldCheckOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/Logo';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PlacementButton } from '@/screens/profile/components/PlacementButton';

const TIPS = [
  { name: 'contraception', icon: mdiShieldCheckOutline },
  { name: 'painRelief', icon: mdiCommentQuestionOutline },
  { name: 'meal', icon: mdiFoodAppleOutline },
] as const;

export function PreparationGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Row gap="md">
          <Logo size={48} />
          <Text role="heading" variant="titleLarge">
            {t('home.preparation.title')}
          </Text>
        </Row>
        <Text color="onSurfaceVariant">{t('home.preparation.message')}</Text>
        <PlacementButton />
      </Card>
      <RowGroup>
        <ListRow
          icon={mdiBellPlusOutline}
          title={t('home.preparation.addAppointment')}
          caption={t('home.preparation.addAppointmentCaption')}
          onPress={() => navigation.navigate('ReminderForm', { suggestion: 'fitting' })}
        />
      </RowGroup>
      <RowGroup label={t('home.preparation.tipsTitle')}>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`home.preparation.${name}.title`)}
            caption={t(`home.preparation.${name}.caption`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
