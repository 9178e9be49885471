import axios from 'axios';
import { useEffect, useState } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { buildGridStyle } from '../../map/gridStyle';

export const STYLE_RETRY_INTERVAL_MS = 15_000;

export type BaseStyle = { styleURL: string } | { styleJSON: string };

interface BaseStyleState {
  baseStyle: BaseStyle;
  isGrid: boolean;
  fallBackToGrid: () => void;
}

function isStyleReachable(styleId: string, accessToken: string): Promise<boolean> {
  return axios
    .get(`https://api.mapbox.com/styles/v1/${styleId}`, {
      params: { access_token: accessToken },
      // A cached response would report success while the phone is offline.
      headers: { 'Cache-Control': 'no-cache' },
      timeout: STYLE_RETRY_INTERVAL_MS,
    })
    .then(
      () => true,
      () => false,
    );
}

/**
 * Selects Mapbox's light or dark style, or the grid. The grid stays until a request shows that the
 * style is reachable, because a native view draws no pins while it tries to load one.
 */
export function useBaseStyle(accessToken: string | undefined): BaseStyleState {
  const theme = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const styleId = theme.isDark ? 'mapbox/dark-v11' : 'mapbox/light-v11';
  const isGrid = !accessToken || hasFailed;

  useEffect(() => {
    if (!accessToken || !hasFailed) {
      return undefined;
    }

    const timerId = setInterval(async () => {
      if (await isStyleReachable(styleId, accessToken)) {
        setHasFailed(false);
      }
    }, STYLE_RETRY_INTERVAL_MS);

    return () => clearInterval(timerId);
  }, [accessToken, hasFailed, styleId]);

  return {
    baseStyle: isGrid
      ? { styleJSON: JSON.stringify(buildGridStyle(theme)) }
      : { styleURL: `mapbox://styles/${styleId}` },
    isGrid,
    fallBackToGrid: () => setHasFailed(true),
  };
}
