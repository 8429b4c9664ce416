import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_SCORE } from '@/domain/limits';
import type { Side } from '@/domain/lineup';
import { parseScoreText, type ScoreTexts } from '@/domain/scoreText';
import type { MatchTeams, TeamAppearance } from '@/domain/teamStyles';
import { playImpactHaptic } from '@/services/haptics';
import { createThemedStyles, radii, spacing, textVariants, useTheme } from '@/theme';

function TeamName({ team, isEditable }: { team: TeamAppearance; isEditable?: boolean }) {
  return (
    <Row gap="xs" style={useStyles().teamName}>
      <Shirt colour={team.colour} size={24} />
      <Text variant="label" numberOfLines={1} style={layoutStyles.shrink}>
        {team.name}
      </Text>
      {isEditable && <Icon name="chevron-down" size={14} colour="textMuted" />}
    </Row>
  );
}

interface GoalStepperProps {
  team: TeamAppearance;
  text: string;
  onChangeText(text: string): void;
  onStep(text: string): void;
  onEditTeam?(): void;
}

function GoalStepper({ team, text, onChangeText, onStep, onEditTeam }: GoalStepperProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const goalCount = parseScoreText(text);

  function stepBy(delta: number) {
    playImpactHaptic();
    onStep(String(Math.max(0, (goalCount ?? 0) + delta)));
  }

  return (
    <Column fill gap="xs" style={styles.stepper}>
      {onEditTeam ? (
        <Touchable
          aria-label={`Change team: ${team.name}`}
          hitSlop={spacing.md}
          onPress={onEditTeam}
        >
          <TeamName team={team} isEditable />
        </Touchable>
      ) : (
        <TeamName team={team} />
      )}
      <TextInput
        aria-label={`${team.name} score`}
        value={text}
        onChangeText={onChangeText}
        placeholder="–"
        placeholderTextColor={colours.textMuted}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[styles.input, text !== '' && goalCount === null && styles.invalid]}
      />
      <Row style={layoutStyles.spread}>
        <IconButton
          icon="remove"
          label={`Remove a goal from ${team.name}`}
          colour="primaryText"
          background="surface"
          disabled={goalCount === 0}
          onPress={() => stepBy(-1)}
        />
        <IconButton
          icon="add"
          label={`Add a goal for ${team.name}`}
          colour="onFill"
          background="primary"
          disabled={goalCount === MAX_SCORE}
          onPress={() => stepBy(1)}
        />
      </Row>
    </Column>
  );
}

interface ScoreFieldsProps {
  teams: MatchTeams;
  value: ScoreTexts;
  error?: string;
  onChange(value: ScoreTexts): void;
  /** Makes each team's name a button. */
  onEditTeam?(side: Side): void;
}

/** Steppers and a number pad for both scores. A step also sets a blank opposing score to 0. */
export function ScoreFields({ teams, value, error, onChange, onEditTeam }: ScoreFieldsProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View style={styles.steppers}>
        <GoalStepper
          team={teams.teamA}
          text={value.scoreA}
          onChangeText={(scoreA) => onChange({ ...value, scoreA })}
          onStep={(scoreA) => onChange({ scoreA, scoreB: value.scoreB || '0' })}
          onEditTeam={onEditTeam && (() => onEditTeam('teamA'))}
        />
        <GoalStepper
          team={teams.teamB}
          text={value.scoreB}
          onChangeText={(scoreB) => onChange({ ...value, scoreB })}
          onStep={(scoreB) => onChange({ scoreA: value.scoreA || '0', scoreB })}
          onEditTeam={onEditTeam && (() => onEditTeam('teamB'))}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="captionStrong" colour="dangerText">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  steppers: { flexDirection: 'row', gap: spacing.md },
  stepper: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colours.surfaceMuted },
  teamName: { justifyContent: 'center' },
  // No lineHeight: it misaligns a single-line TextInput on iOS.
  input: {
    width: '100%',
    minHeight: textVariants.score.lineHeight,
    padding: 0,
    borderRadius: radii.chip,
    fontFamily: textVariants.score.fontFamily,
    fontSize: textVariants.score.fontSize,
    textAlign: 'center',
    color: colours.text,
  },
  invalid: { color: colours.dangerText },
}));
