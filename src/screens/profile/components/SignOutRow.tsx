import { mdiLogout } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';

import { SignOutSheet } from './SignOutSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={mdiLogout}
        title={t('profile.signOut.action')}
        caption={account?.email}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
