import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../styles/tokens';

/** A rounded square, so that a group's color never reads as a due disc. */
export function GroupSwatch({ color }: { color: string }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radius.tag },
});
