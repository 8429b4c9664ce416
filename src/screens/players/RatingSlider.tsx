import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { MAX_RATING, RATING_STEP } from '@/domain/limits';
import { playImpactHaptic } from '@/services/haptics';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const THUMB_SIZE = 38;
const WHOLE_RATINGS = Array.from({ length: MAX_RATING + 1 }, (_, rating) => rating);
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingSliderProps {
  /** The accessible name, such as "Rating" or "Rating of Sam". */
  label: string;
  value: number;
  onChange(rating: number): void;
}

/** Sets a rating by a tap or drag on the track, or in single steps by the buttons. */
export function RatingSlider({ label, value, onChange }: RatingSliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function changeRating(unroundedRating: number) {
    const roundedRating = Math.round(unroundedRating / RATING_STEP) * RATING_STEP;
    const rating = Math.min(MAX_RATING, Math.max(0, roundedRating));
    if (rating === value) return;
    playImpactHaptic();
    onChange(rating);
  }

  function changeRatingAt({ x }: { x: number }) {
    changeRating(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * MAX_RATING);
  }

  // A vertical movement fails both gestures, so the surrounding list still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-spacing.sm, spacing.sm])
      .failOffsetY([-spacing.md, spacing.md])
      .runOnJS(true)
      .onUpdate(changeRatingAt),
    Gesture.Tap().maxDistance(spacing.sm).runOnJS(true).onStart(changeRatingAt),
  );
  const offset = `${(value / MAX_RATING) * 100}%` as const;

  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`${label}: lower`}
        colour="primaryText"
        background="primaryTint"
        disabled={value === 0}
        onPress={() => changeRating(value - RATING_STEP)}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS has no trait for role="slider", so VoiceOver would not send the actions.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={MAX_RATING / RATING_STEP}
          // Native range values are integers, so they count steps and the text gives the rating.
          aria-valuenow={value / RATING_STEP}
          aria-valuetext={`${value} out of ${MAX_RATING}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            changeRating(actionName === 'increment' ? value + RATING_STEP : value - RATING_STEP)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            {WHOLE_RATINGS.map((rating) => (
              <View key={rating} style={styles.tick} />
            ))}
            <View style={[styles.fill, { width: offset }]} />
            <View style={[styles.thumb, { left: offset }]}>
              <Text variant="number" colour="onFill" allowFontScaling={false}>
                {value}
              </Text>
            </View>
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="add"
        label={`${label}: raise`}
        colour="primaryText"
        background="primaryTint"
        disabled={value === MAX_RATING}
        onPress={() => changeRating(value + RATING_STEP)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  slider: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colours.border,
    pointerEvents: 'none',
  },
  tick: { width: 3, height: 3, borderRadius: radii.pill, backgroundColor: colours.borderStrong },
  fill: {
    position: 'absolute',
    left: 0,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colours.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.primary,
    boxShadow: shadows.card,
  },
}));
