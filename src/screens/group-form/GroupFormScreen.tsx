import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { canEditGroup } from '../../domain/permissions';
import { useGroups } from '../../hooks/useGroups';
import { useViewer } from '../../hooks/useViewer';
import type { RootScreenProps } from '../../navigation/routes';
import { EditGroupSheet } from './EditGroupSheet';
import { GroupDetailsSheet } from './GroupDetailsSheet';
import { NewGroupSheet } from './NewGroupSheet';

export function GroupFormScreen({ navigation, route }: RootScreenProps<'GroupForm'>): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { groupId } = route.params;
  const group = useGroups().find(({ id }) => id === groupId);

  // On iOS a full screen cannot cover a sheet, so it replaces it.
  function openSharing(): void {
    navigation.replace('Sharing', { groupId });
  }

  if (groupId === undefined) {
    return <NewGroupSheet navigation={navigation} route={route} />;
  }

  if (!group) {
    return (
      <Sheet title={t('groups.removed.title')} subtitle={t('groups.removed.message')}>
        <Button label={t('common.ok')} onPress={() => navigation.goBack()} />
      </Sheet>
    );
  }

  return canEditGroup(viewer, group) ? (
    <EditGroupSheet group={group} onSharingPress={openSharing} />
  ) : (
    <GroupDetailsSheet group={group} onSharingPress={openSharing} />
  );
}
