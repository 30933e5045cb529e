import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmationSheet } from './Confirmation';

interface DeleteButtonProps {
  label: string;
  question: string;
  message: string;
  /** Called as the sheet closes, so the screen shows the error of a failed deletion. */
  onConfirm: () => void;
}

export function DeleteButton({ label, question, message, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        icon={mdiTrashCanOutline}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={mdiTrashCanOutline}
          title={question}
          message={message}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
