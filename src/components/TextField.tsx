import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { fonts, MIN_TOUCH_TARGET, radius, spacing } from '../styles/tokens';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then only spoken, and the placeholder describes the field. */
  isLabelHidden?: boolean;
  error?: string;
  /** Must be true inside a Sheet, so that the sheet rises above the keyboard. */
  isInSheet?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const styles = useStyles();

  useAnnouncement(message ?? null);

  return message ? (
    <Text variant="secondary" color="error" role="alert" style={styles.error}>
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInSheet = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <View>
      <View style={[styles.outline, isFocused && styles.focused, error ? styles.invalid : null]}>
        {leading}
        <View style={styles.body}>
          {!isLabelHidden && (
            <Text
              variant="secondary"
              color={error ? 'error' : 'textMuted'}
              aria-hidden
              style={styles.label}
            >
              {label}
            </Text>
          )}
          <Input
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            style={[
              styles.input,
              !isLabelHidden && styles.labeledInput,
              inputProps.multiline && styles.multilineInput,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  body: { flex: 1 },
  label: { paddingTop: spacing.sm },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  // The input extends over its label, so that a tap on the label focuses it.
  labeledInput: { marginTop: -spacing.xl, paddingTop: spacing.xl + spacing.xxs, paddingBottom: 10 },
  multilineInput: { minHeight: 76, maxHeight: 140, textAlignVertical: 'top' },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
}));
