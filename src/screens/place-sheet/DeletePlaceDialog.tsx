import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog';
import { useToast } from '../../contexts/ToastContext';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useRunAction } from '../../hooks/useRunAction';
import { useVisitDays } from '../../hooks/useVisitDays';
import { deletePlace, restorePlace } from '../../store/actions/placeActions';

interface DeletePlaceDialogProps {
  status: PlaceStatus;
  onDismiss: () => void;
}

export function DeletePlaceDialog({
  status: { place, group },
  onDismiss,
}: DeletePlaceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const visitCount = useVisitDays(place.id).length;

  function confirmDeletion(): void {
    onDismiss();

    runAction((store) => {
      deletePlace(store, place.id);
      showToast({
        message: t('placeSheet.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => restorePlace(store, place.id)),
        },
      });
    });
  }

  return (
    <ConfirmDialog
      title={t('placeSheet.deleteTitle', { name: place.name })}
      message={
        group.shared
          ? t('placeSheet.deleteSharedMessage', { group: group.name })
          : t('placeSheet.deleteMessage', { count: visitCount })
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
