import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppState } from '../../contexts/StoreContext';
import type { Camera } from '../../domain/geo';
import { isInBounds } from '../../domain/isInBounds';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatDueReason } from '../../i18n/formatDue';
import { getScreenOffset, getViewBounds, type ScreenPoint } from '../../map/projection';
import { MIN_TOUCH_TARGET } from '../../styles/tokens';

/** Each pin costs the user one swipe. "Where to go next" lists every place. */
const MAX_PIN_COUNT = 12;

function SpokenPin({ status, center }: { status: PlaceStatus; center: ScreenPoint }): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const openSheet = (): void => openPlace(status.place.id);

  // VoiceOver's double tap calls onAccessibilityTap, and TalkBack's runs the `activate` action.
  return (
    <View
      accessible
      role="button"
      aria-label={`${status.place.name}, ${formatDueReason(status)}`}
      accessibilityActions={[{ name: 'activate', label: t('map.openPlace') }]}
      onAccessibilityAction={openSheet}
      onAccessibilityTap={openSheet}
      style={[styles.pin, { left: center.x, top: center.y }]}
    />
  );
}

interface SpokenPinsProps {
  /** The most due first. */
  places: PlaceStatus[];
  initialCamera: Camera;
}

/** Invisible elements over the most due pins in view, which the map draws out of a screen reader's reach. */
export function SpokenPins({ places, initialCamera }: SpokenPinsProps): ReactNode {
  const frame = useSafeAreaFrame();
  const camera = useAppState(({ settings }) => settings.lastCamera) ?? initialCamera;
  const bounds = getViewBounds(camera, frame);

  return places
    .filter(({ place }) => isInBounds(place, bounds))
    .slice(0, MAX_PIN_COUNT)
    .map((status) => {
      const { x, y } = getScreenOffset(camera, status.place);
      const center = { x: frame.width / 2 + x, y: frame.height / 2 + y };

      return <SpokenPin key={status.place.id} status={status} center={center} />;
    });
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -MIN_TOUCH_TARGET / 2,
    pointerEvents: 'none',
  },
});
