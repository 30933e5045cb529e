import { mdiBookOpenPageVariantOutline, mdiCalendarCheckOutline, mdiChartBar } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

const FEATURES = [
  { name: 'diary', icon: mdiCalendarCheckOutline },
  { name: 'learn', icon: mdiBookOpenPageVariantOutline },
  { name: 'prediction', icon: mdiChartBar },
] as const;

export function FeatureList() {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <Column gap={isShort ? 'sm' : 'md'}>
      {FEATURES.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile path={icon} size={isShort ? 32 : 40} isRound />
          <Column fill>
            <Text variant="titleSmall">{t(`auth.welcome.features.${name}.title`)}</Text>
            {!isShort && <Caption>{t(`auth.welcome.features.${name}.caption`)}</Caption>}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
