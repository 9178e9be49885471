import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { useAppStore } from '../../contexts/StoreContext';
import type { PlaceDetails } from '../../domain/placeDraft';
import type { Group, Place } from '../../domain/records';
import type { PlaceFormValues } from './usePlaceForm';
import { useSavePlace } from './useSavePlace';

interface SaveButtonProps {
  label: string;
  form: UseFormReturn<PlaceFormValues>;
  details: PlaceDetails;
  editedPlace: Place | undefined;
}

/** Validates and saves the form. Moving a place into a shared group asks first. */
export function SaveButton({ label, form, details, editedPlace }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const savePlace = useSavePlace(editedPlace?.id);
  const [pendingMove, setPendingMove] = useState<{ values: PlaceFormValues; group: Group } | null>(
    null,
  );

  function saveValues(values: PlaceFormValues): void {
    setPendingMove(null);
    savePlace({ ...values, ...details });
  }

  function requestSave(values: PlaceFormValues): void {
    const group = store.getState().groups.get(values.groupId);

    if (editedPlace && group?.shared && group.id !== editedPlace.groupId) {
      setPendingMove({ values, group });
    } else {
      saveValues(values);
    }
  }

  // The keyboard closes first, since it could hide a field's error or the dialog.
  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(requestSave)();
  }

  return (
    <>
      <Button label={label} onPress={submitForm} />
      {pendingMove && (
        <ConfirmDialog
          title={t('placeForm.moveToShared.title', { group: pendingMove.group.name })}
          message={t('placeForm.moveToShared.message')}
          confirmLabel={t('placeForm.moveToShared.confirm')}
          onConfirm={() => saveValues(pendingMove.values)}
          onDismiss={() => setPendingMove(null)}
        />
      )}
    </>
  );
}
