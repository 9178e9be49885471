import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceStatus } from '../domain/placeStatus';
import { formatDueReason } from '../i18n/formatDue';
import { spacing } from '../styles/tokens';
import { DueBadge } from './DueBadge';
import { Icon } from './Icon';
import { GroupFactLine } from './PlaceFacts';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PlaceLinkProps extends PropsWithChildren {
  status: PlaceStatus;
  overline?: string;
  badgeSize?: number;
  onPress: () => void;
}

/** A compact row that leads to a saved place. Children replace its line of group and due reason. */
export function PlaceLink({
  status,
  overline,
  badgeSize,
  onPress,
  children,
}: PlaceLinkProps): ReactNode {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <DueBadge status={status} size={badgeSize} />
      <View style={styles.texts}>
        {overline ? (
          <Text variant="overline" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text variant="name" numberOfLines={1}>
          {status.place.name}
        </Text>
        {children ?? <GroupFactLine group={status.group}>{formatDueReason(status)}</GroupFactLine>}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
