import { useInvitations } from './useInvitations';
import { useOnForeground } from './useOnForeground';

export function useInvitationCount(): number {
  const { data: invitations, isEnabled, refetch } = useInvitations();

  useOnForeground(() => {
    if (isEnabled) {
      void refetch({ cancelRefetch: false });
    }
  });

  return invitations?.length ?? 0;
}
