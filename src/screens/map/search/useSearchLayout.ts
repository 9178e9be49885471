import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles/tokens';
import type { Viewport } from './searchArea';

/** Of the field and the chips, until they are measured. */
const ESTIMATED_HEADER_HEIGHT = 100;
const COLLAPSED_PANEL_HEIGHT = 64;
const HALF_PANEL_SHARE = 0.44;

export interface SearchLayout {
  /** In points from the top of the window. */
  headerBottom: number;
  collapsedHeight: number;
  halfHeight: number;
  /** An expanded panel counts as half open, since it returns there to show the map. */
  panelHeight: number;
  viewport: Viewport;
  setHeaderHeight: (headerHeight: number) => void;
  setIsCollapsed: (isCollapsed: boolean) => void;
}

/** Divides the window between the search header, the map and the results panel. */
export function useSearchLayout(): SearchLayout {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const headerBottom = insets.top + headerHeight + spacing.md;
  const collapsedHeight = COLLAPSED_PANEL_HEIGHT + insets.bottom;
  const halfHeight = Math.round(frame.height * HALF_PANEL_SHARE);
  const panelHeight = isCollapsed ? collapsedHeight : halfHeight;
  const viewport = {
    width: frame.width,
    height: frame.height - headerBottom - panelHeight,
    offsetY: (panelHeight - headerBottom) / 2,
  };

  return {
    headerBottom,
    collapsedHeight,
    halfHeight,
    panelHeight,
    viewport,
    setHeaderHeight,
    setIsCollapsed,
  };
}
