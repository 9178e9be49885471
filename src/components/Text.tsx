import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/themes';
import { typography, type TextVariant } from '../styles/tokens';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  // Without an explicit alignment, a right-to-left name would sit apart from the rest of its row.
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align ?? 'left' }, style]}
      {...textProps}
    />
  );
}
