import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TitledSheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type LegalDocument, TERMS_VERSION } from '@/domain/legal';

interface LegalSheetProps {
  document: LegalDocument;
  onClose: () => void;
}

export function LegalSheet({ document, onClose }: LegalSheetProps) {
  const { t } = useTranslation();
  return (
    <TitledSheet
      title={t(`legal.${document}.title`)}
      subtitle={t('legal.version', { version: TERMS_VERSION })}
      onClose={onClose}
      footer={<Button variant="tonal" label={t('common.actions.done')} onPress={onClose} />}
    >
      {t(`legal.${document}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="titleMedium">
            {heading}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {body}
          </Text>
        </Column>
      ))}
    </TitledSheet>
  );
}
