import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/Section';
import { Text } from '@/components/Text';
import { FREE_HISTORY_MONTHS } from '@/domain/limits';
import { hasTeams } from '@/domain/matchState';
import { copySides } from '@/domain/pastMatch';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useTeams } from '@/hooks/useTeams';
import { ScoreFields } from '@/screens/matchDetail/ScoreFields';
import { openTeamStyleSheet } from '@/screens/teamStyles/TeamStyleSheet';
import { useApp, useDatabase } from '@/store/appContext';
import { selectSquadMatches } from '@/store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { findNearestLineup } from './pastMatchDefaults';
import type { PastMatchFormState } from './usePastMatchForm';
import { WeekStepper } from './WeekStepper';

/** Everything above the list of players. */
export function PastMatchFields({ form }: { form: PastMatchFormState }) {
  const { values, errors, squadId, updateValues, editKickoff } = form;
  const { database } = useApp();
  const teams = useTeams(values);
  const isHidden = values.kickoff < useHistoryCutoff();
  const nearestMatch = useDatabase((state) =>
    findNearestLineup(selectSquadMatches(state, squadId), values.kickoff),
  );
  const { teamAStyleId, teamBStyleId } = values;

  return (
    <Column gap="md" style={styles.fields}>
      <WeekStepper
        kickoff={values.kickoff}
        pitch={values.pitch}
        onChange={(kickoff) => updateValues({ kickoff })}
        onEdit={editKickoff}
      />
      {isHidden && (
        <Notice
          icon="lock-closed"
          tone="warning"
          message={`The free plan shows the last ${FREE_HISTORY_MONTHS} months. This match will count in records, but you won’t see it in Matches.`}
        />
      )}
      <Card style={styles.score}>
        <ScoreFields
          teams={teams}
          value={values.score}
          error={errors.score?.message}
          onChange={(score) => updateValues({ score })}
          onEditTeam={(side) =>
            openTeamStyleSheet({
              side,
              styleIds: { teamAStyleId, teamBStyleId },
              onChange: updateValues,
            })
          }
        />
      </Card>
      <Column>
        <Column style={styles.heading}>
          <SectionHeader
            title="Who played?"
            action={
              nearestMatch &&
              !hasTeams(values) && (
                <Button
                  label="Same as before"
                  variant="plain"
                  size="small"
                  onPress={() =>
                    updateValues({ lineup: copySides(nearestMatch, database.getState().players) })
                  }
                />
              )
            }
          />
        </Column>
        {errors.lineup ? (
          <Text role="alert" variant="captionStrong" colour="dangerText">
            {errors.lineup.message}
          </Text>
        ) : (
          <Text variant="caption" colour="textMuted">
            Tap the shirt that each player wore.
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  score: { padding: spacing.md },
  // As tall as its button, so that the rows do not move when the first tap removes it.
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.sm },
});
