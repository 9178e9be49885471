import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { SignedInContent } from './SignedInContent';
import { SignedOutContent } from './SignedOutContent';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useSignedInAccount();

  return (
    <Screen title={t('account.title')}>
      {account ? <SignedInContent account={account} /> : <SignedOutContent />}
    </Screen>
  );
}
