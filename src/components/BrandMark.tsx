import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { PIN_PATH, PIN_STAR_TRANSFORM, STAR_PATH } from '../styles/shapes';

const ASPECT_RATIO = 24 / 30;

interface BrandMarkProps {
  height: number;
  /** `neverVisited` draws the map's never-visited pin. */
  variant?: 'brand' | 'neverVisited';
}

export function BrandMark({ height, variant = 'brand' }: BrandMarkProps): ReactNode {
  const { colors } = useTheme();
  const isBrand = variant === 'brand';

  return (
    <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 24 30" aria-hidden>
      <Path
        d={PIN_PATH}
        fill={isBrand ? colors.brandPin : colors.neverVisited}
        stroke={isBrand ? colors.brandPin : colors.onNeverVisited}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={STAR_PATH}
        transform={PIN_STAR_TRANSFORM}
        fill={isBrand ? colors.neverVisited : colors.onNeverVisited}
      />
    </Svg>
  );
}
