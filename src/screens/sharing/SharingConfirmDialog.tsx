import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { FieldError } from '../../components/TextField';
import { useSharingAction } from './useSharingAction';

interface SharingConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  /** Resolves to the message that reports the success. */
  sendRequest: () => Promise<string>;
  onClose: () => void;
}

/** Confirms a destructive request. It stays open while the request runs, and shows its failure. */
export function SharingConfirmDialog({
  sendRequest,
  onClose,
  children,
  ...texts
}: SharingConfirmDialogProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { runAction, isPending } = useSharingAction({
    async sendRequest() {
      setErrorMessage(undefined);
      const successMessage = await sendRequest();
      onClose();

      return successMessage;
    },
    onFailure: setErrorMessage,
  });

  return (
    <ConfirmDialog
      {...texts}
      isDestructive
      isLoading={isPending}
      onConfirm={() => runAction()}
      onDismiss={() => !isPending && onClose()}
    >
      {children}
      <FieldError message={errorMessage} />
    </ConfirmDialog>
  );
}
