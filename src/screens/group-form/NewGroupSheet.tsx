import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppStore } from '../../contexts/StoreContext';
import type { GroupInput } from '../../domain/inputs';
import type { RootScreenProps } from '../../navigation/routes';
import { addGroup } from '../../store/actions/groupActions';
import { GroupFields } from './GroupFields';
import { useGroupForm } from './useGroupForm';

export function NewGroupSheet({ navigation, route }: RootScreenProps<'GroupForm'>): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { control, formState, handleSubmit } = useGroupForm();

  function createGroup(input: GroupInput): void {
    // The first tap of a double tap has already closed the route.
    if (!navigation.isFocused()) {
      return;
    }

    const group = addGroup(store, input);

    if (route.params.returnTo === 'PlaceForm') {
      navigation.popTo('PlaceForm', { createdGroupId: group.id }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Sheet
      title={t('groups.newGroup')}
      subtitle={t('groups.form.subtitle')}
      hasUnsavedChanges={formState.isDirty}
    >
      <GroupFields control={control} />
      <Button label={t('groups.form.create')} onPress={handleSubmit(createGroup)} />
    </Sheet>
  );
}
