import { mdiPencilOffOutline } from '@mdi/js';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from './ui/Confirmation';
import { Sheet } from './ui/Sheet';

interface DiscardConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation(props: DiscardConfirmationProps) {
  const { t } = useTranslation();
  return (
    <Confirmation
      icon={mdiPencilOffOutline}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}

/** Asks before the screen is left while `hasChanges` is true. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  const closeSheet = () => setBlockedAction(null);
  return (
    <Sheet label={t('common.discard.title')} onClose={closeSheet}>
      <DiscardConfirmation
        onCancel={closeSheet}
        onConfirm={() => {
          closeSheet();
          navigation.dispatch(blockedAction);
        }}
      />
    </Sheet>
  );
}
