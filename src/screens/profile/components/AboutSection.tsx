import {
  mdiFileDocumentOutline,
  mdiInformationOutline,
  mdiMessageTextOutline,
  mdiShieldLockOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicalHelpRow } from '@/components/medicalHelp/MedicalHelpLink';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { LEGAL_DOCUMENTS, type LegalDocument } from '@/domain/legal';
import { LegalSheet } from '@/screens/auth/components/LegalSheet';

const DOCUMENT_ICONS: Record<LegalDocument, string> = {
  terms: mdiFileDocumentOutline,
  privacyNotice: mdiShieldLockOutline,
  medicalNotice: mdiInformationOutline,
};

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <>
      <RowGroup label={t('profile.about.title')}>
        <MedicalHelpRow />
        <ListRow
          icon={mdiMessageTextOutline}
          title={t('profile.about.feedback')}
          caption={t('profile.about.feedbackCaption')}
          onPress={() => navigation.navigate('Feedback')}
        />
        {LEGAL_DOCUMENTS.map((document) => (
          <ListRow
            key={document}
            icon={DOCUMENT_ICONS[document]}
            title={t(`legal.${document}.title`)}
            onPress={() => setOpenDocument(document)}
          />
        ))}
      </RowGroup>
      {openDocument && <LegalSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </>
  );
}
