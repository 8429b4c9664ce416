import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { radii, useTheme, type Theme } from '@/theme';

const LINE_ART_SIZE = { width: 400, height: 260 };

function PitchLineArt() {
  const { onFill } = useTheme().colours;
  return (
    <View aria-hidden style={styles.lineArt}>
      <Svg {...LINE_ART_SIZE} style={styles.penaltyArea}>
        <Path
          d="M0 80H46V180H0M46 112A22 22 0 0 1 46 148"
          stroke={onFill}
          strokeWidth={1.5}
          fill="none"
        />
      </Svg>
      <Svg {...LINE_ART_SIZE} style={styles.centreCircle}>
        <G stroke={onFill} strokeWidth={1.5} fill="none">
          <Path d="M310 0V260" />
          <Circle cx={310} cy={130} r={56} />
          <Circle cx={310} cy={130} r={3} fill={onFill} />
        </G>
      </Svg>
    </View>
  );
}

interface GradientPanelProps extends ViewProps {
  gradient?: keyof Theme['gradients'];
  /** `header` rounds only the bottom corners. */
  shape?: 'card' | 'header';
}

/** A blue or navy panel with pitch line art. Its content uses the `onFill` colours. */
export function GradientPanel({
  gradient = 'header',
  shape = 'card',
  style,
  children,
  ...props
}: GradientPanelProps) {
  const colours = useTheme().gradients[gradient];
  return (
    <View style={[styles.panel, styles[shape], { backgroundColor: colours[0] }, style]} {...props}>
      <LinearGradient
        colors={colours}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <PitchLineArt />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  card: { borderRadius: radii.card },
  header: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  lineArt: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    marginTop: -LINE_ART_SIZE.height / 2,
    opacity: 0.13,
    pointerEvents: 'none',
  },
  penaltyArea: { position: 'absolute', left: 0 },
  centreCircle: { position: 'absolute', right: 0 },
});
