import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { listMoveTargets } from '../../domain/groupRules';
import type { Group } from '../../domain/records';
import { useGroups } from '../../hooks/useGroups';
import { useViewer } from '../../hooks/useViewer';
import { useGroupPlaces } from '../groups/useGroupPlaces';
import { MoveTargetPicker } from './MoveTargetPicker';

interface DeleteGroupDialogProps {
  group: Group;
  /** `targetGroupId` is null when the group has no places. */
  onConfirm: (targetGroupId: string | null) => void;
  onDismiss: () => void;
}

export function DeleteGroupDialog({
  group,
  onConfirm,
  onDismiss,
}: DeleteGroupDialogProps): ReactNode {
  const { t } = useTranslation();
  const placeCount = useGroupPlaces(group.id).length;
  const targets = listMoveTargets(useViewer(), useGroups(), group.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const target = targets.find(({ id }) => id === selectedId) ?? targets[0];
  const hasPlaces = placeCount > 0;

  if (!target) {
    return (
      <Dialog
        title={t('groups.deletion.lastGroupTitle')}
        message={t('groups.deletion.lastGroupMessage')}
        onDismiss={onDismiss}
      >
        <Button label={t('common.ok')} onPress={onDismiss} />
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      title={t('groups.deletion.title', { name: group.name })}
      message={
        hasPlaces
          ? t('groups.deletion.moveMessage', { count: placeCount })
          : t('groups.deletion.emptyMessage')
      }
      confirmLabel={t(hasPlaces ? 'groups.deletion.moveAndDelete' : 'common.delete')}
      isDestructive
      onConfirm={() => onConfirm(hasPlaces ? target.id : null)}
      onDismiss={onDismiss}
    >
      {hasPlaces && (
        <MoveTargetPicker targets={targets} selectedTarget={target} onChange={setSelectedId} />
      )}
      {group.shared && (
        <Banner
          tone="plan"
          icon="people-outline"
          title={t('groups.deletion.sharedTitle')}
          message={t('groups.deletion.sharedMessage')}
        />
      )}
    </ConfirmDialog>
  );
}
