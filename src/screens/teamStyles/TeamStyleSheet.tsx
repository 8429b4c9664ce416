import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Field, useFieldStyles } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/layout';
import { promptUpgrade } from '@/components/prompts';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getOppositeSide, SIDES, type Side } from '@/domain/lineup';
import { sortByName } from '@/domain/names';
import {
  assignTeamStyle,
  PRESET_TEAM_STYLES,
  type TeamAppearance,
  type TeamStyleIds,
} from '@/domain/teamStyles';
import { useTeams } from '@/hooks/useTeams';
import { useApp, useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';
import { shirtColours } from '@/theme/palette';

import { CustomTeamSheet } from './CustomTeamSheet';
import { ShirtOption, ShirtOptionGroup } from './ShirtOption';

const SIDE_LABELS = { teamA: 'First team', teamB: 'Second team' };

interface TeamStyleProps {
  styleIds: TeamStyleIds;
  onChange(styleIds: TeamStyleIds): unknown;
}

function TeamStyleSheet({
  side,
  styleIds,
  onChange,
  onClose,
}: TeamStyleProps & { side: Side; onClose(): void }) {
  const { services } = useApp();
  const teams = useTeams(styleIds);
  const isPaid = useDatabase(selectTier) === 'paid';
  const customStyles = useDatabase((state) => state.teamStyles);
  const selectedTeam = teams[side];
  const isCustomSelected = customStyles.has(selectedTeam.id);
  // After a lapse, a custom team stays on the matches that have it but cannot be chosen anew.
  const customOptions = sortByName(customStyles.values()).filter(
    ({ id }) => isPaid || id === selectedTeam.id,
  );

  function selectStyle(styleId: string) {
    onClose();
    return onChange(assignTeamStyle(styleIds, side, styleId));
  }

  function openEditor(team: TeamAppearance) {
    openSheet((close) => (
      <CustomTeamSheet team={team} onSaved={() => selectStyle(team.id)} onClose={close} />
    ));
  }

  function createTeam() {
    if (isPaid) openEditor({ id: services.createId(), name: '', colour: shirtColours.Green });
    else void promptUpgrade('teamStyles');
  }

  return (
    <Sheet
      title="Team name and shirt"
      subtitle={`Who’s playing against ${teams[getOppositeSide(side)].name}?`}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isPaid && isCustomSelected && (
            <Button
              label="Edit team"
              icon="create-outline"
              variant="secondary"
              onPress={() => openEditor(selectedTeam)}
            />
          )}
          <Button
            label={isPaid ? 'New team' : 'Your own name and colour'}
            icon={isPaid ? 'add' : 'lock-closed-outline'}
            variant="secondary"
            onPress={createTeam}
          />
        </ButtonRow>
      }
    >
      <ShirtOptionGroup label={SIDE_LABELS[side]}>
        {[...customOptions, ...PRESET_TEAM_STYLES].map(({ id, name, colour }) => (
          <ShirtOption
            key={id}
            name={name}
            colour={colour}
            isSelected={id === selectedTeam.id}
            onPress={() => selectStyle(id)}
          />
        ))}
      </ShirtOptionGroup>
    </Sheet>
  );
}

export function openTeamStyleSheet(props: TeamStyleProps & { side: Side }): void {
  openSheet((close) => <TeamStyleSheet {...props} onClose={close} />);
}

/** Both teams as form fields. */
export function TeamStyleFields({ styleIds, onChange }: TeamStyleProps) {
  const styles = useFieldStyles();
  const teams = useTeams(styleIds);
  return (
    <Row>
      {SIDES.map((side) => (
        <Column key={side} fill>
          <Field label={SIDE_LABELS[side]}>
            <Touchable
              aria-label={`${SIDE_LABELS[side]}: ${teams[side].name}`}
              style={styles.box}
              onPress={() => openTeamStyleSheet({ side, styleIds, onChange })}
            >
              <Shirt colour={teams[side].colour} size={26} />
              <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
                {teams[side].name}
              </Text>
              <Icon name="chevron-down" size={16} colour="textMuted" />
            </Touchable>
          </Field>
        </Column>
      ))}
    </Row>
  );
}
