import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { DistanceFact, FactLine } from '../../components/PlaceFacts';
import { PlaceLink } from '../../components/PlaceLink';
import { Text } from '../../components/Text';
import type { PlaceStatus } from '../../domain/placeStatus';
import { findSoonestDue } from '../../domain/ranking';
import { useDistance } from '../../hooks/useDistance';
import { useOpenStatus } from '../../hooks/useOpenStatus';
import { formatDueReason } from '../../i18n/formatDue';
import { spacing } from '../../styles/tokens';
import { Legend } from './Legend';
import type { MapFilter } from './useMapFilter';

function NextPlace({ status }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, dueState } = status;
  const distance = useDistance(place);
  const openState = useOpenStatus(place.hoursJson).state;

  return (
    <PlaceLink
      status={status}
      overline={t(dueState === 'notYet' ? 'map.nothingDue' : 'map.goNext')}
      onPress={() => navigation.navigate('PlaceSheet', { placeId: place.id })}
    >
      <FactLine numberOfLines={2}>
        {formatDueReason(status)}
        {openState === 'open' && (
          <Text variant="secondaryStrong" color="primary">
            {t('map.open')}
          </Text>
        )}
        {openState === 'closed' && t('hours.closed')}
        {distance && <DistanceFact distance={distance} />}
      </FactLine>
    </PlaceLink>
  );
}

function EmptyFilterNotice({ filter }: { filter: MapFilter }): ReactNode {
  const { t } = useTranslation();
  const cause = filter.isGroupEmpty ? 'group' : 'never';

  return (
    <View style={styles.notice}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`map.emptyFilter.${cause}Title`)}</Text>
        <Text variant="secondary" color="textMuted">
          {t(`map.emptyFilter.${cause}Message`)}
        </Text>
      </View>
      <Button
        label={t('map.emptyFilter.clear')}
        tone="tonal"
        size="compact"
        onPress={filter.clearFilters}
      />
    </View>
  );
}

export function GoNextCard({ filter }: { filter: MapFilter }): ReactNode {
  const [topPlace] = filter.places;
  const nextPlace = topPlace?.dueState === 'notYet' ? findSoonestDue(filter.places) : topPlace;

  return (
    <>
      {nextPlace ? <NextPlace status={nextPlace} /> : <EmptyFilterNotice filter={filter} />}
      <Divider />
      <Legend filter={filter} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1 },
});
