import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useRunAction } from '../../hooks/useRunAction';
import { deleteVisits, restoreVisits } from '../../store/actions/visitActions';

/** Returns a function that deletes visits of one place and offers Undo. */
export function useDeleteVisits(placeId: string): (visitIds: string[]) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();

  return (visitIds) => {
    runAction((store) => {
      deleteVisits(store, placeId, visitIds);
      showToast({
        message: t('visits.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => restoreVisits(store, placeId, visitIds)),
        },
      });
    });
  };
}
