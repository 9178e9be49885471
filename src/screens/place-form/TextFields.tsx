import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TextField } from '../../components/TextField';
import { useTheme } from '../../contexts/ThemeContext';
import { formatInputError } from '../../i18n/formatInputError';
import type { PlaceFormValues } from './usePlaceForm';

interface FieldProps {
  form: UseFormReturn<PlaceFormValues>;
}

export function NameField({ form, isLookingUp }: FieldProps & { isLookingUp: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'name' });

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
        isLookingUp &&
        field.value === '' && <ActivityIndicator color={colors.primary} aria-hidden />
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
