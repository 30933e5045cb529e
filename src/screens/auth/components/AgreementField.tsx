import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { Column, Row } from '@/components/ui/Stack';
import type { LegalDocument } from '@/domain/legal';
import { spacing } from '@/theme/metrics';

import { LegalSheet } from './LegalSheet';

interface AgreementFieldProps {
  name: string;
  label: string;
  documents: readonly LegalDocument[];
}

/** A checkbox bound to the Formik field `name`, above links that open `documents`. */
export function AgreementField({ name, label, documents }: AgreementFieldProps) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue }] = useField<boolean>(name);
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <Column>
      <CheckboxRow
        label={label}
        value={value}
        error={touched ? error : undefined}
        onChange={(isChecked) => void setValue(isChecked)}
      />
      <Row wrap style={styles.links}>
        {documents.map((document) => (
          <Button
            key={document}
            variant="text"
            align="left"
            label={t(`legal.${document}.title`)}
            onPress={() => {
              Keyboard.dismiss();
              setOpenDocument(document);
            }}
          />
        ))}
      </Row>
      {openDocument && <LegalSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the link text with the checkbox label.
  links: { marginLeft: spacing.xl },
});
