import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { getDueRatio, isDue } from '../../domain/due';
import { DEFAULT_INTERVAL_DAYS } from '../../domain/inputs';
import { getDueColor, getLabelColor } from '../../styles/dueColor';
import { PIN_PATH, PIN_STAR_TRANSFORM, STAR_PATH } from '../../styles/shapes';
import { fonts } from '../../styles/tokens';

const SHARE_OF_WINDOW_HEIGHT = 0.25;
const STREETS_PATH = 'M14 62 206 164M40 192 150 9M4 128 128 218M96 2 216 84';

function VisitedPin({ daysSince, transform }: { daysSince: number; transform: string }): ReactNode {
  const { colors } = useTheme();
  const dueRatio = getDueRatio(daysSince, DEFAULT_INTERVAL_DAYS);
  const paint = { fill: getDueColor(dueRatio), stroke: colors.onHero, strokeWidth: 1.6 };

  return (
    <G transform={transform}>
      {isDue(dueRatio) ? (
        <Path d={PIN_PATH} {...paint} />
      ) : (
        <Circle cx={12} cy={12} r={10.5} {...paint} />
      )}
      <SvgText
        x={12}
        y={15.6}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={10}
        fill={getLabelColor(paint.fill)}
      >
        {daysSince}
      </SvgText>
    </G>
  );
}

/** A small map with one pin of each kind. */
export function PinsIllustration(): ReactNode {
  const { colors } = useTheme();
  const size = useSafeAreaFrame().height * SHARE_OF_WINDOW_HEIGHT;

  return (
    <Svg width={size} height={size} viewBox="0 0 220 220" aria-hidden>
      <Circle cx={110} cy={110} r={108} fill={colors.primaryContainer} />
      <Path d={STREETS_PATH} stroke={colors.background} strokeWidth={6} strokeLinecap="square" />
      <Circle cx={110} cy={82} r={46} fill={colors.neverVisitedHalo} />
      <G transform="translate(80 52) scale(2.5)">
        <Path
          d={PIN_PATH}
          fill={colors.neverVisited}
          stroke={colors.onNeverVisited}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        <Path d={STAR_PATH} transform={PIN_STAR_TRANSFORM} fill={colors.onNeverVisited} />
      </G>
      <VisitedPin daysSince={2} transform="translate(28 132) scale(1.35)" />
      <VisitedPin daysSince={7} transform="translate(88 166) scale(1.35)" />
      <VisitedPin daysSince={15} transform="translate(152 128) scale(1.5)" />
    </Svg>
  );
}
