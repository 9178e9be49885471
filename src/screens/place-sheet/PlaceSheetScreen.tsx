import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ReadOnlyGroupNotice } from '../../components/ReadOnlyGroupNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { VisitButtons } from '../../components/VisitButtons';
import { useRequestMapFocus } from '../../contexts/MapFocusContext';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useRoutePlace } from '../../hooks/useRoutePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { NeverVisitedPanel } from './NeverVisitedPanel';
import { PlaceActions } from './PlaceActions';
import { PlaceTags } from './PlaceTags';
import { VisitedPanel } from './VisitedPanel';

export function PlaceSheetScreen({ route }: RootScreenProps<'PlaceSheet'>): ReactNode {
  const status = useRoutePlace(route.params.placeId);

  return status && <PlaceSheet status={status} />;
}

function PlaceSheet({ status }: { status: PlaceStatus }): ReactNode {
  const { place, group, daysSince } = status;
  const { id: placeId, lat, lng } = place;
  const [sheetHeight, setSheetHeight] = useState(0);

  const mapFocus = useMemo(
    () => ({ placeId, lat, lng, sheetHeight }),
    [placeId, lat, lng, sheetHeight],
  );
  useRequestMapFocus(mapFocus);

  return (
    <Sheet title={place.name} subtitle={place.address} onHeightChange={setSheetHeight}>
      <PlaceTags status={status} />
      {daysSince === null ? (
        <NeverVisitedPanel status={status} />
      ) : (
        <VisitedPanel status={status} daysSince={daysSince} />
      )}
      {place.note ? (
        <View style={styles.note}>
          <Icon name="document-text-outline" size={19} color="textMuted" />
          <Text color="textMuted" selectable style={styles.noteText}>
            {place.note}
          </Text>
        </View>
      ) : null}
      <ReadOnlyGroupNotice group={group} />
      <VisitButtons status={status} />
      <PlaceActions status={status} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flex: 1 },
});
