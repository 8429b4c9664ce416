import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { openSheet } from '@/components/sheetStack';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { formatKickoff } from '@/domain/dates';
import { describeChanges, formatChangeMessage } from '@/domain/lateChange';
import { SIDES, type Side } from '@/domain/lineup';
import type { Lineup, MatchInput } from '@/domain/records';
import { formatList } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';
import { PANEL_GAP } from '@/screens/board/boardLayout';
import { NoTeamsScreen } from '@/screens/board/NoTeamsScreen';
import { TotalsPanel } from '@/screens/board/TotalsPanel';
import { useMatchEdits } from '@/screens/board/useMatchEdits';
import { useSaveWarnings } from '@/screens/board/useSaveWarnings';
import { useUndo } from '@/screens/board/useUndo';
import { useShare } from '@/screens/sharing/useShare';
import { playImpactHaptic, playSuccessHaptic } from '@/services/haptics';
import { useDatabase } from '@/store/appContext';
import { selectDeclinedPlayerIds } from '@/store/replies';
import { spacing } from '@/theme';

import { ChangeCard } from './ChangeCard';
import { ReplacementSheet } from './ReplacementSheet';
import { SideColumn } from './SideColumn';

const TITLE = 'Late change';

function DropOutNotice({ match }: { match: MatchInput }) {
  const declinedIds = useDatabase((state) => selectDeclinedPlayerIds(state, match.id));
  const names = SIDES.flatMap((side) => match.lineup[side])
    .filter(({ id }) => declinedIds.has(id))
    .map(({ name }) => name);
  return (
    <Notice
      icon="person-remove"
      tone={names.length > 0 ? 'warning' : 'primary'}
      title={names.length > 0 ? `${formatList(names)} replied Out` : 'Who’s dropped out?'}
      message="Tap a player to replace or remove them. Everyone else stays where they are."
    />
  );
}

interface LateChangeProps {
  storedMatch: MatchInput;
  navigation: ScreenProps<'LateChange'>['navigation'];
}

function LateChange({ storedMatch, navigation }: LateChangeProps) {
  const { original, match, hasChanges, setMatch, saveMatch } = useMatchEdits(storedMatch);
  const { changeValue: changeMatch, undoChange, canUndo } = useUndo(match, setMatch);
  const teams = useTeams(match);
  const now = useNow();
  const saveWithWarnings = useSaveWarnings();
  const { shareText } = useShare();
  const scrollRef = useRef<ScrollView>(null);
  const { lineup } = match;
  const changes = describeChanges(original.lineup, lineup, teams);

  function changeLineup(next: Lineup) {
    playImpactHaptic();
    changeMatch({ ...match, lineup: next });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function openReplacementSheet(side: Side, index: number) {
    openSheet((close) => (
      <ReplacementSheet
        match={match}
        storedLineup={original.lineup}
        slot={{ group: side, index }}
        onChange={changeLineup}
        onClose={close}
      />
    ));
  }

  function saveChanges({ isShared }: { isShared: boolean }) {
    async function saveAndReturn(finalMatch: MatchInput) {
      await saveMatch(finalMatch);
      playSuccessHaptic();
      navigation.popTo('MatchDetail', { matchId: match.id });
      const finalChanges = describeChanges(original.lineup, finalMatch.lineup, teams);
      if (isShared && finalChanges.length > 0)
        await shareText(formatChangeMessage(finalChanges, formatKickoff(match.kickoff, now)));
      else showToast({ message: 'Teams updated.' });
    }
    return saveWithWarnings({ match, onChange: changeMatch, onSave: saveAndReturn });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader
            title={TITLE}
            actions={
              <IconButton
                icon="arrow-undo-outline"
                label="Undo"
                disabled={!canUndo}
                onPress={undoChange}
              />
            }
          />
          <TotalsPanel lineup={lineup} teams={teams} />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Save"
            variant="secondary"
            disabled={!hasChanges}
            onPress={() => saveChanges({ isShared: false })}
          />
          <Button
            label="Save and share"
            disabled={!hasChanges}
            onPress={() => saveChanges({ isShared: true })}
          />
        </ButtonRow>
      }
    >
      <ScrollArea ref={scrollRef} contentContainerStyle={styles.content}>
        {changes.length > 0 ? (
          <ChangeCard changes={changes} lineup={lineup} onChange={changeLineup} />
        ) : (
          <DropOutNotice match={match} />
        )}
        <View style={styles.columns}>
          {SIDES.map((side) => (
            <SideColumn
              key={side}
              side={side}
              match={match}
              storedLineup={original.lineup}
              onPress={(index) => openReplacementSheet(side, index)}
            />
          ))}
        </View>
        {lineup.bench.length > 0 && (
          <Text variant="caption" colour="textMuted" align="center">
            On the bench: {formatList(lineup.bench.map(({ name }) => name))}
          </Text>
        )}
      </ScrollArea>
    </Screen>
  );
}

export function LateChangeScreen({ route, navigation }: ScreenProps<'LateChange'>) {
  const match = useDatabase((state) => state.matches.get(route.params.matchId));
  if (!match) return <MissingRecordScreen noun="Match" />;
  if (match.status === 'draft') return <NoTeamsScreen title={TITLE} />;
  return <LateChange key={match.id} storedMatch={match} navigation={navigation} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
  columns: { flexDirection: 'row', gap: PANEL_GAP },
});
