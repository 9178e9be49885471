import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { IconButton } from '../../../components/IconButton';
import { DistanceFact, FactLine } from '../../../components/PlaceFacts';
import { isGroupReadOnly } from '../../../domain/permissions';
import type { Place } from '../../../domain/records';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDaysSaved } from '../../../hooks/useDaysSaved';
import { useDistance } from '../../../hooks/useDistance';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { useOpenStatus } from '../../../hooks/useOpenStatus';
import { useViewer } from '../../../hooks/useViewer';
import { formatDueDate, formatLastVisit } from '../../../i18n/formatDue';
import { spacing } from '../../../styles/tokens';
import { HeroSummary } from './HeroSummary';
import type { TopPick } from './useTopPick';

interface TopPickCardProps {
  topPick: TopPick;
  onVisitPress: (place: Place) => void;
}

export function TopPickCard({ topPick, onVisitPress }: TopPickCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, index, candidateCount, pickNext } = topPick;
  const { place, group } = status;
  const daysSaved = useDaysSaved(place);
  const openStatus = useOpenStatus(place.hoursJson);
  const distance = useDistance(place);
  const openDirections = useOpenDirections();
  const hasRoomForIcons = !useIsNarrowScreen();
  const isReadOnly = isGroupReadOnly(useViewer(), group);

  const overline =
    index === 0
      ? t('lists.topPick.first')
      : t('lists.topPick.other', { position: index + 1, count: candidateCount });
  const reasons =
    status.daysSince === null
      ? [t('due.saved', { count: daysSaved })]
      : [formatDueDate(status), formatLastVisit(status)];

  useAnnouncement(index > 0 ? `${overline}: ${place.name}` : null);

  return (
    <HeroCard style={styles.card}>
      <HeroSummary status={status} overline={overline} title={place.name}>
        <FactLine color="onHero">{reasons}</FactLine>
        <FactLine color="onHeroMuted">
          {group.shared ? t('common.sharedGroupName', { name: group.name }) : group.name}
          {openStatus.shortLabel}
          {distance && <DistanceFact distance={distance} color="onHero" />}
        </FactLine>
      </HeroSummary>
      <View style={styles.actions}>
        {!isReadOnly && (
          <Button
            label={t('visits.visitedToday')}
            icon={hasRoomForIcons ? 'checkmark-circle' : undefined}
            tone="hero"
            size="compact"
            style={styles.button}
            onPress={() => onVisitPress(place)}
          />
        )}
        {candidateCount > 1 && (
          <Button
            label={t('lists.topPick.another')}
            icon={hasRoomForIcons ? 'shuffle' : undefined}
            tone="heroTonal"
            size="compact"
            style={styles.button}
            onPress={pickNext}
          />
        )}
        <IconButton
          icon="navigate-outline"
          label={t('lists.topPick.directions', { name: place.name })}
          tone="heroTonal"
          iconSize={20}
          onPress={() => openDirections(place)}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
