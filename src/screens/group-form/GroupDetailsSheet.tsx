import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ReadOnlyGroupNotice } from '../../components/ReadOnlyGroupNotice';
import { Sheet } from '../../components/Sheet';
import { isGroupReadOnly } from '../../domain/permissions';
import type { Group } from '../../domain/records';
import { formatUserCode } from '../../domain/userCode';
import { useViewer } from '../../hooks/useViewer';
import { DueStateBar } from '../groups/DueStateBar';
import { useGroupPlaces } from '../groups/useGroupPlaces';

interface GroupDetailsSheetProps {
  group: Group;
  onSharingPress: () => void;
}

/** Shows a shared group that the user cannot edit, and says why. */
export function GroupDetailsSheet({ group, onSharingPress }: GroupDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = isGroupReadOnly(useViewer(), group);
  const statuses = useGroupPlaces(group.id);

  return (
    <Sheet title={group.name} subtitle={t('groups.interval', { count: group.intervalDays })}>
      {statuses.length > 0 && <DueStateBar statuses={statuses} intervalDays={group.intervalDays} />}
      {isReadOnly ? (
        <ReadOnlyGroupNotice group={group} />
      ) : (
        <Banner
          tone="plan"
          icon="lock-closed-outline"
          title={t('groups.ownerOnly.title')}
          message={t('groups.ownerOnly.message', {
            ownerCode: formatUserCode(group.ownerCode ?? ''),
          })}
        />
      )}
      <Button
        label={t('groups.form.sharing')}
        icon="people-outline"
        tone="tonal"
        onPress={onSharingPress}
      />
    </Sheet>
  );
}
