import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { formatSharingError, GroupNotSyncedError, isUnreachable } from './sharingErrors';
import { useRefreshSharing } from './useRefreshSharing';

interface SharingActionOptions<Input> {
  /** Resolves to the message that reports the success. */
  sendRequest: (input: Input) => Promise<string>;
  /** Replaces the toast that reports a failure. */
  onFailure?: (message: string) => void;
}

interface SharingAction<Input> {
  runAction: (input: Input) => void;
  isPending: boolean;
}

/** Sends one request at a time, reports its result, and then reloads the inbox and the members. */
export function useSharingAction<Input = void>({
  sendRequest,
  onFailure,
}: SharingActionOptions<Input>): SharingAction<Input> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const refreshSharing = useRefreshSharing();
  // A second tap can arrive before `isPending` has disabled the button.
  const isRunningRef = useRef(false);

  const showMessage = (message: string): void => showToast({ message });
  const reportFailure = onFailure ?? showMessage;

  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess: showMessage,
    onError: (error) => reportFailure(formatSharingError(t, error)),
    onSettled: async (_message, error) => {
      // Without a connection, the reload would only add a second timeout.
      if (!isUnreachable(error) && !(error instanceof GroupNotSyncedError)) {
        await refreshSharing();
      }

      isRunningRef.current = false;
    },
  });

  function runAction(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(input);
    }
  }

  return { runAction, isPending };
}
