import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { createStylesHook } from '../../src/contexts/ThemeContext';
import type { AuthProvider } from '../../src/domain/session';
import type { AuthService, SignInButtonProps } from '../../src/services/AuthService';
import { radius, spacing } from '../../src/styles/tokens';
import { TestLoginDialog } from './TestLoginDialog';

const BUTTONS = {
  apple: { label: 'Sign in with Apple', icon: 'logo-apple', color: 'onInverseSurface' },
  google: { label: 'Sign in with Google', icon: 'logo-google', color: 'text' },
} as const;

interface LoginRequest {
  provider: AuthProvider;
  resolve: (subject: string | null) => void;
}

const useLoginRequest = create<{ request: LoginRequest | null }>(() => ({ request: null }));

function SignInButton({ provider, disabled, onPress }: SignInButtonProps): ReactNode {
  const styles = useStyles();
  const { request } = useLoginRequest();
  const { label, icon, color } = BUTTONS[provider];

  return (
    <>
      <Touchable
        aria-label={label}
        style={[styles.button, styles[provider]]}
        disabled={disabled}
        onPress={onPress}
      >
        <Icon name={icon} color={color} />
        <Text variant="name" color={color}>
          {label}
        </Text>
      </Touchable>
      {request?.provider === provider && <TestLoginDialog onClose={request.resolve} />}
    </>
  );
}

/** Stands in for Apple and Google with a dialog that signs in as any `dev:<subject>`. */
export const testLoginAuth: AuthService = {
  providers: ['apple', 'google'],
  SignInButton,
  async requestCredential(provider) {
    const subject = await new Promise<string | null>((resolve) =>
      useLoginRequest.setState({ request: { provider, resolve } }),
    );
    useLoginRequest.setState({ request: null });

    return subject === null ? null : { identityToken: `dev:${subject}` };
  },
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    borderRadius: radius.button,
  },
  apple: { backgroundColor: colors.inverseSurface },
  google: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
}));
