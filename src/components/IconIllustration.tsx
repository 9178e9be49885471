import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { STAR_PATH } from '../styles/shapes';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';

const SIZE = 128;

/** The picture of an EmptyState: an icon on concentric discs, with the brand's stars. */
export function IconIllustration({
  icon,
  tone = 'tonal',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={styles.container} aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 128 128">
        <Circle cx={64} cy={64} r={62} fill={colors[background]} />
        <Circle cx={64} cy={64} r={40} fill={colors.surface} />
        <Path d={STAR_PATH} transform="translate(100 10) scale(0.8)" fill={colors[foreground]} />
        <Path
          d={STAR_PATH}
          transform="translate(8 94) scale(0.5)"
          fill={colors[foreground]}
          opacity={0.5}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={38} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
