import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { usePlan } from '../../contexts/SessionContext';
import { canSubscribe } from '../../domain/planState';
import { SignInButtons } from '../account/SignInButtons';

export function SignedOutActions(): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();

  return (
    <>
      <Text variant="name" align="center">
        {t(canSubscribe(state) ? 'plan.signIn' : 'plan.signInToUse')}
      </Text>
      <SignInButtons />
    </>
  );
}
