import type { ReactNode } from 'react';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One choice of a vertical radio group in a dialog or a sheet. */
export function RadioRow({
  label,
  isSelected,
  leading,
  trailing,
  ...touchableProps
}: RadioRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      {...touchableProps}
    >
      {leading}
      <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {trailing}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
