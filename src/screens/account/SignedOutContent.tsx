import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/IconIllustration';
import { IconNote } from '../../components/IconNote';
import { useAppState } from '../../contexts/StoreContext';
import { SignInButtons } from './SignInButtons';

export function SignedOutContent(): ReactNode {
  const { t } = useTranslation();
  const isExpired = useAppState(({ session }) => session.status === 'expired');

  if (isExpired) {
    return (
      <>
        <EmptyState
          illustration={<IconIllustration icon="key-outline" tone="plan" />}
          title={t('account.expired.title')}
          message={t('account.expired.message')}
        />
        <SignInButtons />
      </>
    );
  }

  return (
    <>
      <EmptyState
        illustration={<IconIllustration icon="person-outline" />}
        title={t('account.signedOut.title')}
        message={t('account.signedOut.message')}
      />
      <SignInButtons />
      <IconNote icon="lock-closed-outline" text={t('account.signedOut.privacyNote')} />
    </>
  );
}
