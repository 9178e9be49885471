import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueBadge } from '../../../components/DueBadge';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { DistanceFact, FactLine, HoursFact } from '../../../components/PlaceFacts';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppState } from '../../../contexts/StoreContext';
import { getDistanceMeters, type Coordinates } from '../../../domain/geo';
import { useDistance } from '../../../hooks/useDistance';
import { usePlaceStatus } from '../../../hooks/useRankedPlaces';
import { formatDistance } from '../../../i18n/formatDistance';
import { spacing } from '../../../styles/tokens';
import { CATEGORY_ICONS } from './categories';
import type { SearchResult } from './usePlaceSearch';

export const ROW_ICON_SIZE = 38;

interface ResultRowProps {
  result: SearchResult;
  /** Where the distance is measured from when there is no location fix. */
  center: Coordinates;
  onPress: () => void;
}

export function ResultRow({ result, center, onPress }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const savedStatus = usePlaceStatus(result.savedPlaceId ?? null);
  const unit = useAppState(({ settings }) => settings.unit);
  const distance = useDistance(result) ?? {
    label: formatDistance(getDistanceMeters(center, result), unit),
    isStale: false,
  };

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {savedStatus ? (
        <DueBadge status={savedStatus} size={ROW_ICON_SIZE} />
      ) : (
        <IconTile icon={CATEGORY_ICONS[result.category]} size={ROW_ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={2}>
          {result.name}
        </Text>
        <FactLine>
          <DistanceFact distance={distance} />
          <HoursFact hoursJson={result.hoursJson} />
        </FactLine>
        {result.address ? <FactLine numberOfLines={1}>{result.address}</FactLine> : null}
      </View>
      {savedStatus ? (
        <Tag label={t('search.saved')} />
      ) : (
        <Icon name="add-circle-outline" size={26} color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  texts: { flex: 1 },
});
