import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

interface ProportionBarProps {
  /** Segments with a weight of 0 are omitted. */
  segments: readonly { weight: number; colour: string }[];
}

/** A decorative bar; the figures that it shows must also appear as text. */
export function ProportionBar({ segments }: ProportionBarProps) {
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(
        ({ weight, colour }, index) =>
          weight > 0 && (
            <View key={index} style={[styles.segment, { flex: weight, backgroundColor: colour }]} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 9 },
  segment: { borderRadius: radii.pill },
});
