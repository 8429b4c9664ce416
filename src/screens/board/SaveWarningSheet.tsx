import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DividedList, Divider } from '@/components/Card';
import { ShirtsArt } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatGapLabel } from '@/domain/balance';
import { formatKickoff } from '@/domain/dates';
import { formatSideCounts } from '@/domain/matchState';
import type { MatchInput } from '@/domain/records';
import { getWarningKey, type WarningFix } from '@/domain/saveWarnings';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';
import { playImpactHaptic } from '@/services/haptics';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useWarnings } from './useWarnings';
import { WarningRow, type EditableField } from './WarningRow';

export interface SaveRequest {
  match: MatchInput;
  /** Receives the match with the applied fixes, which can change `lineup`, `size` and `kickoff`. */
  onSave(match: MatchInput): Promise<void>;
  /** Runs after each fix and each undo. */
  onChange?(match: MatchInput): void;
  /** Runs after the sheet has closed, with the match that it displayed. */
  onEdit?(field: EditableField, match: MatchInput): unknown;
  backLabel?: string;
}

function AppliedFix({ fix, onUndo }: { fix: WarningFix; onUndo(): void }) {
  const styles = useStyles();
  return (
    <Row style={styles.appliedFix}>
      <Icon name="checkmark-circle" colour="successText" />
      <Text variant="captionStrong" colour="successText" style={layoutStyles.fill}>
        Done: {fix.label}
      </Text>
      <Button label="Undo" variant="plain" size="small" onPress={onUndo} />
    </Row>
  );
}

function MatchSummary({ match }: { match: MatchInput }) {
  const { lineup, kickoff } = match;
  const teams = useTeams(match);
  const now = useNow();
  return (
    <Column style={layoutStyles.centred}>
      <ShirtsArt icon="checkmark" size={72} teams={teams} />
      <Text variant="heading" align="center">
        {formatSideCounts(match)} · {formatGapLabel(lineup, teams)}
      </Text>
      <Text colour="textMuted">{formatKickoff(kickoff, now)}</Text>
    </Column>
  );
}

export function SaveWarningSheet({
  match: initialMatch,
  onSave,
  onChange,
  onEdit,
  backLabel = 'Go back',
  onClose,
}: SaveRequest & { onClose(): void }) {
  const [appliedFixes, setAppliedFixes] = useState<WarningFix[]>([]);
  const lastFix = appliedFixes.at(-1);
  const match = lastFix?.match ?? initialMatch;
  const warnings = useWarnings(match);
  const isClear = warnings.length === 0;

  function updateFixes(fixes: WarningFix[]) {
    playImpactHaptic();
    setAppliedFixes(fixes);
    onChange?.(fixes.at(-1)?.match ?? initialMatch);
  }

  function applyFix(fix: WarningFix) {
    updateFixes([...appliedFixes, fix]);
    AccessibilityInfo.announceForAccessibility(`Done: ${fix.label}`);
  }

  function editField(field: EditableField) {
    onClose();
    return onEdit?.(field, match);
  }

  async function saveMatch() {
    await onSave(match);
    onClose();
  }

  const countLabel = warnings.length === 1 ? '1 thing looks' : `${warnings.length} things look`;
  return (
    <Sheet
      title={isClear ? 'All good' : 'Check before you save'}
      subtitle={isClear ? 'This match is ready to save.' : `${countLabel} off with this match.`}
      onClose={onClose}
      footer={
        <>
          {!isClear && <Divider />}
          <ButtonRow>
            {!isClear && <Button label="Save anyway" variant="secondary" onPress={saveMatch} />}
            <Button
              label={backLabel}
              variant={isClear ? 'secondary' : 'primary'}
              onPress={onClose}
            />
            {isClear && <Button label="Save now" onPress={saveMatch} />}
          </ButtonRow>
        </>
      }
    >
      {isClear && <MatchSummary match={match} />}
      {lastFix && (
        <AppliedFix fix={lastFix} onUndo={() => updateFixes(appliedFixes.slice(0, -1))} />
      )}
      <DividedList>
        {warnings.map((warning) => (
          <WarningRow
            key={getWarningKey(warning)}
            warning={warning}
            onFix={applyFix}
            onEdit={onEdit && editField}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  appliedFix: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colours.successTint,
  },
}));
