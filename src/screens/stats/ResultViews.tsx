import { StyleSheet, View } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { Column, layoutStyles, Row } from '@/components/layout';
import { ProportionBar } from '@/components/ProportionBar';
import { Text } from '@/components/Text';
import type { Result, ResultCounts, Streak } from '@/domain/playerStats';
import { spacing, useTheme } from '@/theme';

const resultStyles = {
  win: { letter: 'W', word: 'won', colour: 'success' },
  draw: { letter: 'D', word: 'drew', colour: 'neutral' },
  loss: { letter: 'L', word: 'lost', colour: 'danger' },
} as const;

export function formatStreak(streak: Streak | null): string {
  return streak ? `${resultStyles[streak.result].letter}${streak.length}` : '–';
}

/** The latest results, oldest first. */
export function FormStrip({ form }: { form: readonly Result[] }) {
  const { colours } = useTheme();
  const words = form.map((result) => resultStyles[result].word).join(', ');
  return (
    <View accessible role="img" aria-label={`Form, oldest first: ${words}`} style={styles.strip}>
      {form.map((result, index) => (
        <View
          key={index}
          style={[styles.result, { backgroundColor: colours[resultStyles[result].colour] }]}
        >
          <Text variant="micro" colour="onFill" allowFontScaling={false}>
            {resultStyles[result].letter}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RecordBar({ counts: { wins, draws, losses } }: { counts: ResultCounts }) {
  const { colours } = useTheme();
  return (
    <Column gap="sm">
      <ProportionBar
        segments={[
          { weight: wins, colour: colours.success },
          { weight: draws, colour: colours.borderStrong },
          { weight: losses, colour: colours.danger },
        ]}
      />
      <Row style={layoutStyles.spread}>
        <Text variant="caption" colour="textMuted">{`${wins} won`}</Text>
        <Text variant="caption" colour="textMuted">{`${draws} drawn · ${losses} lost`}</Text>
      </Row>
    </Column>
  );
}

/** Large figures by label, side by side on a gradient. */
export function FigurePanel({
  figures,
}: {
  figures: readonly { label: string; value: string | number }[];
}) {
  return (
    <GradientPanel style={styles.panel}>
      {figures.map(({ label, value }, index) => (
        <Column key={index} fill accessible style={layoutStyles.centred}>
          <Text variant="title" colour="onFill">
            {value}
          </Text>
          <Text variant="caption" colour="onFillMuted" align="center" numberOfLines={2}>
            {label}
          </Text>
        </Column>
      ))}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  result: {
    width: 19,
    height: 19,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
});
