import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';

const ICON_SCALE = 0.54;
const CORNER_SCALE = 0.3;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'tonal', size = 36 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_SCALE,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SCALE)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
