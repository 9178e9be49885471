import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { spacing } from '../../styles/tokens';

const PRESETS = [
  { name: 'week', intervalDays: 7 },
  { name: 'twoWeeks', intervalDays: 14 },
  { name: 'month', intervalDays: 30 },
  { name: 'threeMonths', intervalDays: 90 },
] as const;

interface IntervalFieldProps {
  /** The text as typed, which need not be a valid interval. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function IntervalField({ value, error, onChange }: IntervalFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <TextField
        label={t('groups.form.interval')}
        value={value}
        error={error}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        isInSheet
        onChangeText={onChange}
      />
      <View role="radiogroup" aria-label={t('groups.form.presetsLabel')}>
        <ChipRow>
          {PRESETS.map(({ name, intervalDays }) => (
            <Chip
              key={name}
              label={t(`groups.form.presets.${name}`)}
              isSelected={Number(value) === intervalDays}
              onPress={() => onChange(String(intervalDays))}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
