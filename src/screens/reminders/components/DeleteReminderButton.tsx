import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/Confirmation';

interface DeleteReminderButtonProps {
  title: string;
  onConfirm: () => void;
}

export function DeleteReminderButton({ title, onConfirm }: DeleteReminderButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        label={t('reminders.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={mdiTrashCanOutline}
          title={t('reminders.deletion.title')}
          message={t('reminders.deletion.message', { title })}
          confirmLabel={t('reminders.deletion.confirm')}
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
