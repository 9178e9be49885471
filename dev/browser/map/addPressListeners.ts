import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;
const CANCEL_EVENTS = ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'movestart', 'remove'];

export type PressEvent = MapMouseEvent | MapTouchEvent;

interface PressListeners {
  onPress: (event: PressEvent) => void;
  onLongPress: (event: PressEvent) => void;
}

/** MapLibre has no long-press event, and reports the release of one as a click. */
export function addPressListeners(
  map: MapLibreMap,
  { onPress, onLongPress }: PressListeners,
): void {
  let timerId: number | undefined;
  let isLongPress = false;

  function cancelTimer(): void {
    window.clearTimeout(timerId);
  }

  function startTimer(event: PressEvent): void {
    cancelTimer();
    isLongPress = false;
    timerId = window.setTimeout(() => {
      isLongPress = true;
      onLongPress(event);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  CANCEL_EVENTS.forEach((eventName) => map.on(eventName, cancelTimer));
  map.on('click', (event) => {
    if (!isLongPress) {
      onPress(event);
    }
  });
}
