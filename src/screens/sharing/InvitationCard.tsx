import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { acceptInvitation, declineInvitation, type Invitation } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useApiClient } from '../../contexts/ApiContext';
import { useToday } from '../../contexts/ClockContext';
import { useSync } from '../../contexts/SyncContext';
import { formatUserCode } from '../../domain/userCode';
import { spacing } from '../../styles/tokens';
import { countCalendarDays } from './countCalendarDays';
import { useSharingAction } from './useSharingAction';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const client = useApiClient();
  const today = useToday();
  const { canSync, syncNow } = useSync();
  const { id, groupName: name, fromCode, expiresAt } = invitation;

  const accept = useSharingAction({
    async sendRequest() {
      // The server may have accepted even when its response is lost.
      await acceptInvitation({ client, path: { id } }).finally(() => void syncNow());

      return t('sharing.inbox.accepted', { name });
    },
  });
  const decline = useSharingAction({
    async sendRequest() {
      await declineInvitation({ client, path: { id } });

      return t('sharing.inbox.declined');
    },
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="mail-unread-outline" tone="plan" size={44} />
        <View accessible style={styles.texts}>
          <Text variant="name">{name}</Text>
          <Text variant="secondary" color="textMuted">
            {t('sharing.inbox.details', {
              userCode: formatUserCode(fromCode),
              count: countCalendarDays(today, expiresAt),
            })}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('sharing.inbox.accept')}
          aria-label={t('sharing.inbox.acceptLabel', { name })}
          size="compact"
          isLoading={accept.isPending}
          disabled={!canSync || decline.isPending}
          onPress={() => accept.runAction()}
        />
        <Button
          label={t('sharing.inbox.decline')}
          aria-label={t('sharing.inbox.declineLabel', { name })}
          tone="neutral"
          size="compact"
          isLoading={decline.isPending}
          disabled={accept.isPending}
          onPress={() => decline.runAction()}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
