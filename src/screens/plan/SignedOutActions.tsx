import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '../../components/IconNote';
import { usePlan } from '../../contexts/SessionContext';
import { canSubscribe } from '../../domain/planState';
import { spacing } from '../../styles/tokens';
import { SignInButtons } from '../account/SignInButtons';

export function SignedOutActions(): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();

  return (
    <>
      <IconNote
        icon="heart-outline"
        text={t(canSubscribe(state) ? 'plan.signIn' : 'plan.signInToUse')}
      />
      <View style={styles.buttons}>
        <SignInButtons />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 'auto', marginBottom: spacing.xs },
});
