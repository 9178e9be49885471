import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceCategory } from '../../../api/generated';
import { Divider } from '../../../components/Card';
import { OsmCredit } from '../../../components/OsmCredit';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import { useLocationFix } from '../../../contexts/LocationContext';
import { getDistanceMeters, type Coordinates } from '../../../domain/geo';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MIN_TOUCH_TARGET } from '../../../styles/tokens';
import { ResultRow } from './ResultRow';
import { MAX_RESULT_COUNT } from './searchMap';
import type { SearchResult } from './usePlaceSearch';

function DistanceSource(): ReactNode {
  const { t } = useTranslation();
  const { fix, isStale, status, requestFix } = useLocationFix();

  return isStale ? (
    <PillButton
      label={t('search.fromStaleFix')}
      icon="refresh"
      isLoading={status === 'locating'}
      onPress={() => void requestFix()}
    />
  ) : (
    <Text variant="secondary" color="textMuted">
      {t(fix ? 'search.fromFix' : 'search.fromCenter')}
    </Text>
  );
}

interface ResultListProps {
  results: SearchResult[];
  category: PlaceCategory | null;
  /** The center of the searched area. */
  center: Coordinates;
  onResultPress: (result: SearchResult) => void;
}

export function ResultList({
  results,
  category,
  center,
  onResultPress,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const origin = useLocationFix().fix ?? center;
  const sortedResults = [...results].sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
  const title = t(`search.resultCount.${category ?? 'any'}`, { count: results.length });

  useAnnouncement(title);

  return (
    <>
      <View style={styles.header}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {results.length >= MAX_RESULT_COUNT && (
          <Text variant="secondary" color="textMuted">
            {t('search.limitReached')}
          </Text>
        )}
        <DistanceSource />
      </View>
      {sortedResults.map((result) => (
        <Fragment key={result.providerId}>
          <ResultRow result={result} center={center} onPress={() => onResultPress(result)} />
          <Divider />
        </Fragment>
      ))}
      <OsmCredit />
    </>
  );
}

const styles = StyleSheet.create({
  // The panel draws its expand button in the right corner.
  header: { alignItems: 'flex-start', minHeight: MIN_TOUCH_TARGET, paddingRight: MIN_TOUCH_TARGET },
});
