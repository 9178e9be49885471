import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GOOGLE_SIGN_IN_BUTTON_WIDTH, GoogleSignInButton } from 'react-native-nitro-google-signin';

import { useTheme } from '../../contexts/ThemeContext';
import type { SignInButtonProps } from '../../services/AuthService';
import { MIN_TOUCH_TARGET, radius } from '../../styles/tokens';

/** Google's button has a fixed size and shape, so Apple's is made to match it. */
export function NativeSignInButton({ provider, disabled, onPress }: SignInButtonProps): ReactNode {
  const { isDark } = useTheme();

  if (provider === 'google') {
    return (
      <GoogleSignInButton
        size="wide"
        colorScheme={isDark ? 'dark' : 'light'}
        signInBehavior="none"
        disabled={disabled}
        style={styles.button}
        onPress={onPress}
      />
    );
  }

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      pointerEvents={disabled ? 'none' : 'auto'}
      cornerRadius={radius.tag}
      style={[styles.button, styles.appleButton]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%' },
  appleButton: { width: GOOGLE_SIGN_IN_BUTTON_WIDTH.wide, height: MIN_TOUCH_TARGET },
});
