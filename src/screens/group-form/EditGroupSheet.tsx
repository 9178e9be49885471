import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../contexts/ToastContext';
import type { GroupInput } from '../../domain/inputs';
import type { Group } from '../../domain/records';
import { useRunAction } from '../../hooks/useRunAction';
import { deleteGroup, updateGroup } from '../../store/actions/groupActions';
import { DeleteGroupDialog } from './DeleteGroupDialog';
import { GroupFields } from './GroupFields';
import { useGroupForm } from './useGroupForm';

interface EditGroupSheetProps {
  group: Group;
  onSharingPress: () => void;
}

export function EditGroupSheet({ group, onSharingPress }: EditGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { showToast } = useToast();
  const { control, formState, handleSubmit } = useGroupForm(group);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function closeSheet(): void {
    // The second tap of a double tap must not also close the screen beneath.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function saveGroup(input: GroupInput, onSaved: () => void): void {
    runAction((store) => {
      if (formState.isDirty) {
        updateGroup(store, group.id, input);
      }

      onSaved();
    });
  }

  function requestDelete(): void {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  function confirmDelete(targetGroupId: string | null): void {
    setIsConfirmingDelete(false);
    runAction((store) => {
      deleteGroup(store, group.id, targetGroupId);
      showToast({ message: t('groups.deletion.done', { name: group.name }) });
      closeSheet();
    });
  }

  return (
    <Sheet
      title={t('groups.form.editTitle')}
      subtitle={t('groups.form.subtitle')}
      hasUnsavedChanges={formState.isDirty}
    >
      <GroupFields control={control} group={group} />
      <Button
        label={t('common.save')}
        onPress={handleSubmit((input) => saveGroup(input, closeSheet))}
      />
      <ButtonRow>
        <Button
          label={t(formState.isDirty ? 'groups.form.saveAndShare' : 'groups.form.sharing')}
          icon="people-outline"
          tone="tonal"
          size="compact"
          onPress={handleSubmit((input) => saveGroup(input, onSharingPress))}
        />
        <Button
          label={t('groups.deletion.button')}
          icon="trash-outline"
          tone="dangerTonal"
          size="compact"
          onPress={requestDelete}
        />
      </ButtonRow>
      {isConfirmingDelete && (
        <DeleteGroupDialog
          group={group}
          onConfirm={confirmDelete}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  );
}
