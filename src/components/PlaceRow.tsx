import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGroupReadOnly } from '../domain/permissions';
import type { PlaceStatus } from '../domain/placeStatus';
import { useDistance } from '../hooks/useDistance';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { useViewer } from '../hooks/useViewer';
import { formatDueReason } from '../i18n/formatDue';
import { spacing } from '../styles/tokens';
import { CardSegment } from './Card';
import { DueBadge } from './DueBadge';
import { IconButton } from './IconButton';
import { DistanceFact, FactLine, GroupFactLine, HoursFact } from './PlaceFacts';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PlaceRowProps {
  status: PlaceStatus;
  /** What the list is ordered by, which the row makes prominent. */
  emphasis: 'dueReason' | 'distance';
  /** For search results, where the note can be the reason for the match. */
  showsNote?: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Must be stable, so that only changed rows render. `useRecordVisit` returns such a function. */
  onVisitPress: (place: PlaceStatus['place']) => void;
}

export const PlaceRow = memo(function PlaceRow({
  status,
  emphasis,
  showsNote = false,
  isFirst,
  isLast,
  onVisitPress,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { place, group, daysSince } = status;
  const distance = useDistance(place);
  const isReadOnly = isGroupReadOnly(useViewer(), group);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Touchable style={styles.summary} onPress={() => openPlace(place.id)}>
          <DueBadge status={status} />
          <View style={styles.texts}>
            <View style={styles.nameLine}>
              <Text variant="name" numberOfLines={2} style={styles.texts}>
                {place.name}
              </Text>
              {emphasis === 'distance' && distance && (
                <Text variant="bodyStrong" color={distance.isStale ? 'textMuted' : 'text'}>
                  {distance.label}
                </Text>
              )}
            </View>
            {emphasis === 'dueReason' && (
              <FactLine>
                {formatDueReason(status)}
                {distance && <DistanceFact distance={distance} />}
              </FactLine>
            )}
            <GroupFactLine group={group}>
              <HoursFact hoursJson={place.hoursJson} />
            </GroupFactLine>
            {showsNote && place.note ? (
              <Text variant="secondary" numberOfLines={2}>
                {place.note}
              </Text>
            ) : null}
          </View>
        </Touchable>
        {!isReadOnly && (
          <IconButton
            icon="checkmark"
            label={t('visits.visitedTodayLabel', { name: place.name })}
            tone={daysSince === 0 ? 'primary' : 'tonal'}
            onPress={() => onVisitPress(place)}
          />
        )}
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, minWidth: 0 },
  nameLine: { flexDirection: 'row', gap: spacing.sm },
});
