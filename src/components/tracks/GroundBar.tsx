import { StyleSheet, View } from 'react-native';
import type { Ground, MetresByGround } from '../../lib/track';
import { CLASS_COLOURS } from '../../styles/mapColours';

export const longestFirst = (metres: MetresByGround) =>
  (Object.entries(metres) as [Ground, number][]).sort((a, b) => b[1] - a[1]);

export function GroundBar({ metres, height }: { metres: MetresByGround; height: number }) {
  return (
    <View aria-hidden style={[styles.bar, { height, borderRadius: height / 2 }]}>
      {longestFirst(metres).map(([ground, length]) => (
        <View key={ground} style={{ flex: length, backgroundColor: CLASS_COLOURS[ground].map }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: 2, overflow: 'hidden' } });
