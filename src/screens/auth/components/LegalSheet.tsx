import { useTranslation } from 'react-i18next';

import { DocumentSheet } from '@/components/DocumentSheet';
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
    <DocumentSheet
      title={t(`legal.${document}.title`)}
      subtitle={t('legal.version', { version: TERMS_VERSION })}
      onClose={onClose}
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
    </DocumentSheet>
  );
}
