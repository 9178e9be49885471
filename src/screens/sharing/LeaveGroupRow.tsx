import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { removeMember } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { useApiClient } from '../../contexts/ApiContext';
import { useSync } from '../../contexts/SyncContext';
import type { Group } from '../../domain/records';
import { useFinishLeaving } from '../../hooks/useFinishLeaving';
import { SharingConfirmDialog } from './SharingConfirmDialog';
import { ignoreGroupNotFound } from './sharingErrors';

export function LeaveGroupRow({ group, userCode }: { group: Group; userCode: string }): ReactNode {
  const { t } = useTranslation();
  const client = useApiClient();
  const { syncNow } = useSync();
  const finishLeaving = useFinishLeaving();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldCopyAll, setShouldCopyAll] = useState(true);
  const { id, name } = group;

  async function leaveGroup(): Promise<string> {
    // An edit that this sync cannot send ends up in the private copy.
    await syncNow();
    await ignoreGroupNotFound(removeMember({ client, path: { id, code: userCode } }));
    await finishLeaving(id, { shouldCopyAll });

    return t('sharing.leave.done', { name });
  }

  return (
    <>
      <ListRow
        title={t('sharing.leave.action')}
        titleColor="error"
        leading={<IconTile icon="exit-outline" tone="dangerTonal" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SharingConfirmDialog
          title={t('sharing.leave.title', { name })}
          message={t('sharing.leave.message')}
          confirmLabel={t('sharing.leave.confirm')}
          sendRequest={leaveGroup}
          onClose={() => setIsConfirming(false)}
        >
          <Text variant="overline" color="textMuted">
            {t('sharing.leave.copyTitle')}
          </Text>
          <View role="radiogroup" aria-label={t('sharing.leave.copyTitle')}>
            <RadioRow
              label={t('sharing.leave.copyAll')}
              isSelected={shouldCopyAll}
              onPress={() => setShouldCopyAll(true)}
            />
            <RadioRow
              label={t('sharing.leave.copyOwn')}
              isSelected={!shouldCopyAll}
              onPress={() => setShouldCopyAll(false)}
            />
          </View>
          <Text variant="secondary" color="textMuted">
            {t('sharing.leave.copyHint')}
          </Text>
        </SharingConfirmDialog>
      )}
    </>
  );
}
