import type { PropsWithChildren, ReactNode, UIEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** A browser scrolls a clipping view to reveal a focused control, which would shift a sheet. A phone does not. */
function resetClippedScroll({ target }: UIEvent): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const viewport = useWindowDimensions();
  const size = {
    width: Math.min(viewport.width, PHONE_WIDTH),
    height: Math.min(viewport.height, PHONE_HEIGHT),
  };
  const insets = size.height < MIN_NOTCHED_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_INSETS;

  return (
    <main className="phone" style={size} onScrollCapture={resetClippedScroll}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </main>
  );
}
