import { mdiMedicalBag } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

import { MedicalHelpSheet } from './MedicalHelpSheet';

export function MedicalHelpLink() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={mdiMedicalBag}
        label={t('medicalHelp.title')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <MedicalHelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function MedicalHelpRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={mdiMedicalBag}
        tone="warning"
        title={t('medicalHelp.title')}
        caption={t('medicalHelp.caption')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MedicalHelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
