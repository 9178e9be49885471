import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './Dialog';

interface DiscardDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ onConfirm, onDismiss }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
