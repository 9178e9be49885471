import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeMember, type Membership } from '../../api/generated';
import type { ButtonProps } from '../../components/Button';
import { useApiClient } from '../../contexts/ApiContext';
import { useToday } from '../../contexts/ClockContext';
import type { Group } from '../../domain/records';
import { formatUserCode } from '../../domain/userCode';
import { formatDate } from '../../i18n/formatDate';
import { SharingConfirmDialog } from './SharingConfirmDialog';
import { UserRow } from './UserRow';

const OWN_ROLE_KEYS = { owner: 'youOwner', member: 'youMember' } as const;

interface MemberRowProps {
  group: Group;
  member: Membership;
  /** The code of the signed-in user. */
  userCode: string;
}

export function MemberRow({ group, member, userCode }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const client = useApiClient();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);

  const isSelf = member.userCode === userCode;
  const canRemove = group.ownerCode === userCode && !isSelf;
  const roleKey = isSelf ? OWN_ROLE_KEYS[member.role] : member.role;
  const date = formatDate(Date.parse(member.joinedAt), today);
  const textValues = { name: group.name, userCode: formatUserCode(member.userCode) };

  const removeButton: ButtonProps = {
    label: t('sharing.remove.action'),
    'aria-label': t('sharing.remove.label', textValues),
    tone: 'dangerText',
    onPress: () => setIsConfirming(true),
  };

  async function sendRemoval(): Promise<string> {
    await removeMember({ client, path: { id: group.id, code: member.userCode } });

    return t('sharing.remove.done', textValues);
  }

  return (
    <>
      <UserRow
        userCode={member.userCode}
        subtitle={t(`sharing.members.${roleKey}`, { date })}
        action={canRemove ? removeButton : undefined}
      />
      {isConfirming && (
        <SharingConfirmDialog
          title={t('sharing.remove.title', textValues)}
          message={t('sharing.remove.message', textValues)}
          confirmLabel={t('sharing.remove.confirm')}
          sendRequest={sendRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
