import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { signIn } from '../../account/session';
import { ApiError } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppState } from '../../contexts/StoreContext';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import type { AuthProvider } from '../../domain/session';
import { useAccountDependencies } from '../../hooks/useAccountDependencies';
import { radius, spacing } from '../../styles/tokens';

export function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { auth } = useServices();
  const dependencies = useAccountDependencies();
  const lastProvider = useAppState(({ session }) => session.account?.provider);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(provider: AuthProvider) {
      const credential = await auth.requestCredential(provider);

      if (credential) {
        await signIn(dependencies, provider, credential);
      }
    },
  });
  const isOffline = error instanceof ApiError && error.kind === 'unreachable';

  return (
    <View style={styles.stack}>
      {error && (
        <Banner
          tone="dangerTonal"
          icon="alert-circle"
          title={t('account.signIn.failedTitle')}
          message={t(isOffline ? 'account.signIn.offlineMessage' : 'account.signIn.failedMessage')}
        />
      )}
      <View>
        <View aria-hidden={isPending} style={[styles.stack, isPending && styles.hidden]}>
          {auth.providers.map((provider) => (
            <auth.SignInButton
              key={provider}
              provider={provider}
              disabled={isPending}
              onPress={() => mutate(provider)}
            />
          ))}
        </View>
        {isPending && (
          <View
            accessible
            tabIndex={0}
            role="progressbar"
            aria-label={t('account.signIn.inProgress')}
            style={[StyleSheet.absoluteFill, styles.progress]}
          >
            <ActivityIndicator color={colors.primary} aria-hidden />
            <Text variant="name" color="primary">
              {t('account.signIn.inProgress')}
            </Text>
          </View>
        )}
      </View>
      {lastProvider && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('account.signedOut.lastProvider', {
            provider: t(`account.providers.${lastProvider}`),
          })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { gap: spacing.md },
  // The buttons keep their space, so that the layout does not jump.
  hidden: { opacity: 0, pointerEvents: 'none' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.primaryContainer,
  },
}));
