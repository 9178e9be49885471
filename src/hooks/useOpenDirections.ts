import { Platform } from 'react-native';

import type { Place } from '../domain/records';
import { useOpenUrl } from './useOpenUrl';

const COORDINATE_DECIMALS = 6;

function getDirectionsUrl({ lat, lng, name }: Place): string {
  const position = `${lat.toFixed(COORDINATE_DECIMALS)},${lng.toFixed(COORDINATE_DECIMALS)}`;

  if (Platform.OS === 'android') {
    // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));

    return `geo:${position}?q=${position}(${label})`;
  }

  return `https://maps.apple.com/?daddr=${position}`;
}

/** Returns a function that opens a place in the phone's maps app. */
export function useOpenDirections(): (place: Place) => void {
  const openUrl = useOpenUrl();

  return (place) => openUrl(getDirectionsUrl(place));
}
