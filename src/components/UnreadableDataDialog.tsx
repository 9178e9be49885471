import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import { Button } from './Button';
import { Dialog } from './Dialog';

export function UnreadableDataDialog(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const hasUnreadableData = useAppState((state) => state.hasUnreadableData);

  function dismissDialog(): void {
    store.setState({ hasUnreadableData: false });
  }

  if (!hasUnreadableData) {
    return null;
  }

  return (
    <Dialog
      title={t('common.storage.unreadableTitle')}
      message={t('common.storage.unreadableMessage')}
      onDismiss={dismissDialog}
    >
      <Button label={t('common.ok')} onPress={dismissDialog} />
    </Dialog>
  );
}
