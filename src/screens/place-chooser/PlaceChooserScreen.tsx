import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { PlaceLink } from '../../components/PlaceLink';
import { Sheet } from '../../components/Sheet';
import { useRequestMapFocus } from '../../contexts/MapFocusContext';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { RootScreenProps } from '../../navigation/routes';

/** An imported file can put thousands of places on one point, and a sheet renders all its rows. */
const PAGE_SIZE = 30;

export function PlaceChooserScreen({
  route,
  navigation,
}: RootScreenProps<'PlaceChooser'>): ReactNode {
  const { t } = useTranslation();
  const { placeIds } = route.params;
  const rankedPlaces = useRankedPlaces();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [sheetHeight, setSheetHeight] = useState(0);

  const statuses = useMemo(() => {
    const placeIdSet = new Set(placeIds);

    return rankedPlaces.filter(({ place }) => placeIdSet.has(place.id));
  }, [rankedPlaces, placeIds]);

  const firstPlace = statuses[0]?.place;
  const mapFocus = useMemo(
    () => (firstPlace ? { lat: firstPlace.lat, lng: firstPlace.lng, sheetHeight } : null),
    [firstPlace, sheetHeight],
  );
  useRequestMapFocus(mapFocus);

  return (
    <Sheet
      title={t('map.chooser.title', { count: statuses.length })}
      subtitle={firstPlace?.address}
      onHeightChange={setSheetHeight}
    >
      <View>
        {statuses.slice(0, rowCount).map((status, index) => (
          <Fragment key={status.place.id}>
            {index > 0 && <Divider />}
            <PlaceLink
              status={status}
              onPress={() => navigation.replace('PlaceSheet', { placeId: status.place.id })}
            />
          </Fragment>
        ))}
      </View>
      {statuses.length > rowCount && (
        <Button
          label={t('map.chooser.showMore')}
          tone="tonal"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
