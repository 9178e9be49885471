import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

export const ROW_TRANSITION_MS = 300;

const ROW_TRANSITION = LinearTransition.duration(ROW_TRANSITION_MS);

const IsAnimatingContext = createContext(false);

function AnimatedCell(cellProps: ViewProps): ReactNode {
  const isAnimating = useContext(IsAnimatingContext);

  return <Animated.View {...cellProps} layout={isAnimating ? ROW_TRANSITION : undefined} />;
}

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
  /** True only around a change of `data`. During a scroll, recycled rows would slide across the list. */
  isAnimating: boolean;
}

/** A list whose rows slide to new positions. Reanimated disables React Native's own LayoutAnimation. */
export function AnimatedList<Item>({
  isAnimating,
  ...listProps
}: AnimatedListProps<Item>): ReactNode {
  return (
    <IsAnimatingContext value={isAnimating}>
      <FlashList
        CellRendererComponent={AnimatedCell}
        // Otherwise the list would scroll along with a row that moves.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </IsAnimatingContext>
  );
}
