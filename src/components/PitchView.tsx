import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computePitchLayout, MARKER_HEIGHT, type PitchMarker } from '@/domain/formation';
import { SIDES } from '@/domain/lineup';
import type { SheetTeam, TeamSheet } from '@/domain/teamSheet';
import { createThemedStyles, radii, useTheme } from '@/theme';
import { getGoalkeeperColour, getPitchMarkings } from '@/theme/pitchMarkings';

import { Shirt } from './Shirt';
import { Text } from './Text';

const STRIPE_INDEXES = Array.from({ length: 10 }, (_, index) => index);
const LABEL_HEIGHT = 16;
/** The width until the first layout: that of a 390-point screen. */
const DEFAULT_WIDTH = 358;

function describeTeam({ name, players }: SheetTeam): string {
  const names = players.map((player) => player.name + (player.isGoalkeeper ? ' in goal' : ''));
  return `${name}: ${names.join(', ')}.`;
}

function Marker({ marker, colour }: { marker: PitchMarker; colour: string }) {
  const styles = useStyles();
  const { x, y, width, label, initials } = marker;
  return (
    <View
      style={[
        styles.marker,
        { left: `${(x - width / 2) * 100}%`, top: `${y * 100}%`, width: `${width * 100}%` },
      ]}
    >
      <Shirt colour={colour} size={MARKER_HEIGHT - LABEL_HEIGHT} initials={initials} isOnFill />
      <Text
        variant="captionStrong"
        colour="onFill"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** Both line-ups as one picture. Its labels do not scale, so a screen also lists the players. */
export function PitchView({ sheet }: { sheet: TeamSheet }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const [width, setWidth] = useState(DEFAULT_WIDTH);
  const { orientation, height, markers } = computePitchLayout(sheet);
  const goalkeeperColour = getGoalkeeperColour([sheet.teamA.colour, sheet.teamB.colour]);
  return (
    <View
      accessible
      role="img"
      aria-label={SIDES.map((side) => describeTeam(sheet[side])).join(' ')}
      // A covered screen reports a width of 0 on the website.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.pitch, styles[orientation], { height }]}
    >
      {STRIPE_INDEXES.map((index) => (
        <View key={index} style={[styles.stripe, index % 2 === 1 && styles.lightStripe]} />
      ))}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={getPitchMarkings(orientation, width, height)}
          stroke={colours.pitchLine}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          fill="none"
        />
      </Svg>
      {markers.map((marker, index) => (
        <Marker
          key={index}
          marker={marker}
          colour={marker.isGoalkeeper ? goalkeeperColour : sheet[marker.side].colour}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  pitch: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colours.pitchDark },
  landscape: { flexDirection: 'row' },
  portrait: { flexDirection: 'column' },
  stripe: { flex: 1 },
  lightStripe: { backgroundColor: colours.pitchLight },
  marker: { position: 'absolute', alignItems: 'center', marginTop: -MARKER_HEIGHT / 2 },
  label: { maxWidth: '100%', fontSize: 12, lineHeight: LABEL_HEIGHT },
}));
