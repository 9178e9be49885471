import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
// On Android, React Native's own ScrollView does not scroll inside a bottom sheet.
import { ScrollView } from 'react-native-gesture-handler';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  /** Leave undefined for a chip that is an action. A selectable chip is a radio unless `role` is set. */
  isSelected?: boolean;
  /** For a chip drawn over the map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  leading,
  isSelected,
  isFloating = false,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls chips from edge to edge. Its parent must have the standard horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.control },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
