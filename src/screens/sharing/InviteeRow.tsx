import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeInvitation, type Invitation } from '../../api/generated';
import type { ButtonProps } from '../../components/Button';
import { useApiClient } from '../../contexts/ApiContext';
import { useToday } from '../../contexts/ClockContext';
import { formatUserCode } from '../../domain/userCode';
import { countCalendarDays } from './countCalendarDays';
import { UserRow } from './UserRow';
import { useSharingAction } from './useSharingAction';

interface InviteeRowProps {
  invitation: Invitation;
  canRevoke: boolean;
}

export function InviteeRow({ invitation, canRevoke }: InviteeRowProps): ReactNode {
  const { t } = useTranslation();
  const client = useApiClient();
  const today = useToday();
  const { id, toCode, createdAt } = invitation;

  const revoke = useSharingAction({
    async sendRequest() {
      await revokeInvitation({ client, path: { id } });

      return t('sharing.revoke.done');
    },
  });
  const revokeButton: ButtonProps = {
    label: t('sharing.revoke.action'),
    'aria-label': t('sharing.revoke.label', { userCode: formatUserCode(toCode) }),
    tone: 'text',
    isLoading: revoke.isPending,
    onPress: () => revoke.runAction(),
  };

  return (
    <UserRow
      userCode={toCode}
      subtitle={t('sharing.members.invited', { count: countCalendarDays(createdAt, today) })}
      isPending
      action={canRevoke ? revokeButton : undefined}
    />
  );
}
