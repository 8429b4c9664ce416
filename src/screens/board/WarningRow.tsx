import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { SaveWarning, SaveWarningKind, WarningFix } from '@/domain/saveWarnings';
import { spacing } from '@/theme';

export type EditableField = 'score' | 'kickoff';

const WARNING_ICONS: Record<SaveWarningKind, IconName> = {
  unevenSides: 'people',
  benchedGoalkeeper: 'hand-left',
  ratingGap: 'speedometer',
  duplicatePlayer: 'copy',
  pastKickoffWithoutScore: 'calendar',
  goalkeepersOnOneSide: 'hand-left',
  sizeMismatch: 'resize',
  duplicateMatch: 'albums',
  futureKickoffWithScore: 'calendar',
  unlikelyScore: 'football',
  declinedPlayer: 'person-remove',
};

const DATE_EDIT = { label: 'Pick a date', field: 'kickoff' } as const;

/** The fields that the organiser may correct, where the app cannot know the right value. */
const WARNING_EDITS: Partial<Record<SaveWarningKind, { label: string; field: EditableField }[]>> = {
  pastKickoffWithoutScore: [DATE_EDIT, { label: 'Add the score', field: 'score' }],
  futureKickoffWithScore: [DATE_EDIT],
  unlikelyScore: [{ label: 'Edit the score', field: 'score' }],
  duplicateMatch: [{ label: 'Change the time', field: 'kickoff' }],
};

interface WarningRowProps {
  warning: SaveWarning;
  onFix(fix: WarningFix): void;
  onEdit?(field: EditableField): unknown;
}

export function WarningRow({ warning, onFix, onEdit }: WarningRowProps) {
  const navigation = useNavigation();
  const { kind, title, message, fix } = warning;

  const actions: { label: string; onPress(): unknown }[] = [];
  if (fix) actions.push({ label: fix.label, onPress: () => onFix(fix) });
  if (warning.kind === 'duplicateMatch') {
    const params = { matchId: warning.otherMatchId };
    actions.push({
      label: 'Open that match',
      // A push, because the current screen may be the detail screen of the edited match.
      onPress: () => navigation.dispatch(StackActions.push('MatchDetail', params)),
    });
  }
  if (onEdit) {
    for (const { label, field } of WARNING_EDITS[kind] ?? []) {
      actions.push({ label, onPress: () => onEdit(field) });
    }
  }

  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={WARNING_ICONS[kind]} tone="warning" />
      <Column fill gap="xs">
        <Text variant="label">{title}</Text>
        <Text variant="caption" colour="textMuted">
          {message}
        </Text>
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="secondary"
                size="small"
                style={layoutStyles.shrink}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  actions: { marginTop: spacing.xs },
});
