import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { createInvitation } from '../../api/generated';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useApiClient } from '../../contexts/ApiContext';
import { useSync } from '../../contexts/SyncContext';
import type { Group } from '../../domain/records';
import { formatUserCode, parseUserCode } from '../../domain/userCode';
import { spacing } from '../../styles/tokens';
import { GroupNotSyncedError } from './sharingErrors';
import { useSharingAction } from './useSharingAction';

interface InviteFormProps {
  group: Group;
  /** The code of the signed-in user. */
  userCode: string;
  /** Shows what members will see before the invitation is sent. */
  isFirstShare: boolean;
}

export function InviteForm({ group, userCode, isFirstShare }: InviteFormProps): ReactNode {
  const { t } = useTranslation();
  const client = useApiClient();
  const { syncNow } = useSync();
  const [unconfirmedCode, setUnconfirmedCode] = useState<string | null>(null);

  const toCodeSchema = z
    .string()
    .transform(parseUserCode)
    .pipe(z.string(t('sharing.invite.invalidCode')))
    .refine((toCode) => toCode !== userCode, t('sharing.errors.cannot_invite_self'));
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(z.object({ toCode: toCodeSchema })),
    defaultValues: { toCode: '' },
  });
  const { field, fieldState } = useController({ control, name: 'toCode' });

  const invite = useSharingAction({
    async sendRequest(toCode: string) {
      // An unsent deletion or move would leave on the server what the user no longer sees here.
      if (!(await syncNow())) {
        throw new GroupNotSyncedError(`Sync failed before an invitation to group ${group.id}`);
      }

      // The pull marks the group as shared, also when the response to the invitation is lost.
      const body = { groupId: group.id, toCode };
      await createInvitation({ client, body }).finally(() => void syncNow());
      reset();
      Keyboard.dismiss();

      return t('sharing.invite.sent', { userCode: formatUserCode(toCode) });
    },
    onFailure: (message) => setError('toCode', { message }),
  });

  const submitForm = handleSubmit(({ toCode }) => {
    if (isFirstShare) {
      Keyboard.dismiss();
      setUnconfirmedCode(toCode);
    } else {
      invite.runAction(toCode);
    }
  });

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          label={t('sharing.invite.field')}
          isLabelHidden
          placeholder={t('sharing.invite.field')}
          value={field.value}
          error={fieldState.error?.message}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={field.onChange}
          onSubmitEditing={() => submitForm()}
        />
      </View>
      <Button
        label={t('sharing.invite.action')}
        tone="tonal"
        size="compact"
        isLoading={invite.isPending}
        style={styles.button}
        onPress={() => submitForm()}
      />
      {unconfirmedCode !== null && (
        <ConfirmDialog
          title={t('sharing.invite.warningTitle', { name: group.name })}
          message={t('sharing.invite.warningMessage', {
            userCode: formatUserCode(unconfirmedCode),
          })}
          confirmLabel={t('sharing.invite.warningConfirm')}
          onConfirm={() => {
            setUnconfirmedCode(null);
            invite.runAction(unconfirmedCode);
          }}
          onDismiss={() => setUnconfirmedCode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { minHeight: 47, paddingHorizontal: spacing.lg },
});
