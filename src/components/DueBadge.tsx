import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { clampDueRatio } from '../domain/due';
import type { PlaceStatus } from '../domain/placeStatus';
import { formatLastVisit } from '../i18n/formatDue';
import { getDueColor } from '../styles/dueColor';
import { STAR_PATH } from '../styles/shapes';
import { Text } from './Text';

const VIEW_BOX = '0 0 100 100';
const CENTER = { cx: 50, cy: 50 };
const RING = { ...CENTER, r: 43, strokeWidth: 10 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** Font sizes as a share of the badge's size. */
const FONT_SCALE = 0.35;
const LONG_COUNT_FONT_SCALE = 0.26;
const MIN_LONG_COUNT = 100;

export function NeverVisitedDisc({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Circle {...CENTER} r={50} fill={colors.neverVisitedHalo} />
      <Circle {...CENTER} r={43} fill={colors.neverVisited} />
      <Path d={STAR_PATH} transform="translate(29 29) scale(1.75)" fill={colors.onNeverVisited} />
    </Svg>
  );
}

function ProgressRing({ dueRatio, size }: { dueRatio: number; size: number }): ReactNode {
  const color = getDueColor(dueRatio);

  // On the day of a visit the arc has no length, so the track itself carries the red.
  const trackOpacity = dueRatio === 0 ? 0.55 : 0.22;

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Circle {...CENTER} r={RING.r - RING.strokeWidth / 2} fill={color} fillOpacity={0.1} />
      <Circle {...RING} fill="none" stroke={color} strokeOpacity={trackOpacity} />
      <Circle
        {...RING}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[RING_LENGTH * clampDueRatio(dueRatio), RING_LENGTH]}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}

interface DueBadgeProps {
  status: PlaceStatus;
  size?: number;
}

/** A starred disc for a never-visited place; otherwise the day count in a ring that fills as it becomes due. */
export function DueBadge({ status, size = 48 }: DueBadgeProps): ReactNode {
  const { daysSince, dueRatio } = status;
  const fontSize = size * ((daysSince ?? 0) < MIN_LONG_COUNT ? FONT_SCALE : LONG_COUNT_FONT_SCALE);

  return (
    <View accessible role="img" aria-label={formatLastVisit(status)} style={styles.badge}>
      {daysSince === null ? (
        <NeverVisitedDisc size={size} />
      ) : (
        <ProgressRing dueRatio={dueRatio} size={size} />
      )}
      {daysSince !== null && (
        <Text
          variant="section"
          allowFontScaling={false}
          style={[styles.count, { fontSize, lineHeight: size / 2 }]}
        >
          {daysSince}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
