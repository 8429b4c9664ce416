import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { layoutStyles } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { openSheet } from '@/components/sheetStack';
import { showErrorToast, showToast } from '@/components/toast';
import { formatRelativeKickoff } from '@/domain/fixtures';
import type { Match } from '@/domain/records';
import { countReplies, formatReplyCounts, listUnresolvedReplies } from '@/domain/replies';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useNow } from '@/hooks/useNow';
import { useServerAccess } from '@/screens/sharing/useServerAccess';
import { useShare } from '@/screens/sharing/useShare';
import { playImpactHaptic } from '@/services/haptics';
import { useApp, useDatabase } from '@/store/appContext';
import { adoptDraft, selectOpenDraft, tickConfirmedPlayers } from '@/store/drafts';
import { selectPickState, updatePickState } from '@/store/pick';
import { selectReplies, selectResolvedReplies } from '@/store/replies';
import { spacing, useTheme } from '@/theme';

import { UnresolvedRepliesSheet } from './UnresolvedRepliesSheet';
import { useAskWhoIsIn } from './useAskWhoIsIn';

function DraftRow({ draft }: { draft: Match }) {
  const { database } = useApp();
  const navigation = useNavigation();
  const now = useNow();
  const replies = useDatabase((state) => selectReplies(state, draft.id));
  const hasLink = useDatabase((state) => state.links.has(draft.id));
  const pickDetails = useDatabase((state) => selectPickState(state, draft.squadId).details);
  const { requestLink } = useServerAccess();
  const { shareTeamSheet } = useShare();
  const counts = countReplies(replies);

  // The draft may have come from another device, so asking is not the only way to get here.
  useEffect(() => {
    if (hasLink) adoptDraft(database, draft, now).catch(showErrorToast);
  }, [database, draft, hasLink, now, pickDetails]);

  async function tickPlayers() {
    const { playerIds } = selectPickState(database.getState(), draft.squadId);
    const tickedIds = await tickConfirmedPlayers(database, draft, now);
    playImpactHaptic();
    if (listUnresolvedReplies(selectResolvedReplies(database.getState(), draft.id)).length > 0) {
      return openSheet((close) => <UnresolvedRepliesSheet draft={draft} onClose={close} />);
    }
    showToast({
      message: `Ticked the ${tickedIds.length} who replied In`,
      action: {
        label: 'Undo',
        onPress: () => updatePickState(database, draft.squadId, { playerIds }),
      },
    });
  }

  function getAction() {
    if (counts.in > 0) return { label: 'Tick them', onPress: tickPlayers };
    if (hasLink) return { label: 'Send link', onPress: () => shareTeamSheet(draft) };
    return { label: 'Turn on link', onPress: () => requestLink(draft.id) };
  }

  return (
    <>
      <View style={layoutStyles.fill}>
        <ListRow
          title={formatReplyCounts(counts)}
          subtitle={formatRelativeKickoff(draft.kickoff, now)}
          leading={<IconTile icon="chatbubbles" tone={counts.in > 0 ? 'success' : 'primary'} />}
          trailing={null}
          onPress={() => navigation.navigate('MatchDetail', { matchId: draft.id, tab: 'replies' })}
        />
      </View>
      <Button variant="secondary" size="small" {...getAction()} />
    </>
  );
}

/** Starts a round of replies for the squad's next game, and then shows how it stands. */
export function AskWhoIsInBar({ squadId }: { squadId: string }) {
  const { colours } = useTheme();
  const now = useNow();
  const draft = useFocusedDatabase((state) => selectOpenDraft(state, squadId, now));
  const { askWhoIsIn, isCreating } = useAskWhoIsIn(squadId);
  return (
    <Card style={styles.card}>
      {draft && !isCreating ? (
        <DraftRow draft={draft} />
      ) : (
        <View style={layoutStyles.fill}>
          <ListRow
            title="Ask who’s in"
            subtitle={isCreating ? 'Getting your link…' : 'Send a link to the group'}
            leading={<IconTile icon="chatbubbles" />}
            trailing={
              isCreating ? <ActivityIndicator aria-hidden color={colours.primaryText} /> : undefined
            }
            disabled={isCreating}
            onPress={askWhoIsIn}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
  },
});
