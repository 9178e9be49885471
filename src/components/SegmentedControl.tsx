import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../contexts/ThemeContext';
import { spacing } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: 14, backgroundColor: colors.surfaceMuted },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 11,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
}));
