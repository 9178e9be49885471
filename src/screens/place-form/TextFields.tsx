import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useTheme } from '../../contexts/ThemeContext';
import { formatInputError } from '../../i18n/formatInputError';
import { spacing } from '../../styles/tokens';
import type { PlaceFormValues } from './usePlaceForm';

interface FieldProps {
  form: UseFormReturn<PlaceFormValues>;
}

export function NameField({ form, isLookingUp }: FieldProps & { isLookingUp: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const isNameTyped = useWatch({ control: form.control, name: 'isNameTyped' });

  function changeName(name: string): void {
    form.setValue('isNameTyped', name !== '');
    field.onChange(name);
  }

  return (
    <TextField
      label={t('placeForm.name')}
      placeholder={t('placeForm.namePlaceholder')}
      value={field.value}
      error={formatInputError(fieldState.error?.message)}
      isInSheet
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <>
          {isLookingUp && field.value === '' && (
            <ActivityIndicator color={colors.primary} aria-hidden />
          )}
          {!isNameTyped && field.value !== '' && (
            <IconButton
              icon="close"
              label={t('placeForm.clearName')}
              tone="neutral"
              size={22}
              iconSize={14}
              style={styles.clearButton}
              onPress={() => changeName('')}
            />
          )}
        </>
      }
      onChangeText={changeName}
    />
  );
}

export function NoteField({ form }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'note' });

  return (
    <TextField
      label={t('placeForm.note')}
      placeholder={t('placeForm.notePlaceholder')}
      value={field.value ?? ''}
      error={formatInputError(fieldState.error?.message)}
      isInSheet
      multiline
      onChangeText={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
