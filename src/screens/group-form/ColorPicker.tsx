import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../contexts/ThemeContext';
import { GROUP_COLORS } from '../../domain/inputs';
import { spacing } from '../../styles/tokens';

const COLOR_NAMES = Object.keys(GROUP_COLORS) as (keyof typeof GROUP_COLORS)[];

/** On a narrow phone the halves wrap, which gives two even rows. */
const COLOR_NAME_HALVES = [
  COLOR_NAMES.slice(0, COLOR_NAMES.length / 2),
  COLOR_NAMES.slice(COLOR_NAMES.length / 2),
];

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderOption(colorName: keyof typeof GROUP_COLORS): ReactNode {
    const color = GROUP_COLORS[colorName];
    const isSelected = color === value.toUpperCase();

    return (
      <Touchable
        key={colorName}
        role="radio"
        aria-label={t(`groups.colors.${colorName}`)}
        aria-checked={isSelected}
        style={[styles.ring, isSelected && { borderColor: color }]}
        onPress={() => onChange(color)}
      >
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && <Icon name="checkmark-sharp" color="onHero" />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="secondary" color="textMuted">
        {t('groups.form.color')}
      </Text>
      <View role="radiogroup" aria-label={t('groups.form.color')} style={styles.options}>
        {COLOR_NAME_HALVES.map((colorNames, index) => (
          <View key={index} style={styles.half}>
            {colorNames.map(renderOption)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  half: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
}));
