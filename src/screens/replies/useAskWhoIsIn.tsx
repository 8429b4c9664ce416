import { useState } from 'react';

import { KickoffSheet } from '@/components/KickoffSheet';
import { openActionMenu } from '@/components/menus';
import { openSheet } from '@/components/sheetStack';
import { suggestDraftKickoff } from '@/domain/draftKickoff';
import { UserFacingError } from '@/domain/errors';
import { formatRelativeKickoff, isPicked } from '@/domain/fixtures';
import { DEFAULT_STYLE_IDS } from '@/domain/teamStyles';
import { useServerAccess } from '@/screens/sharing/useServerAccess';
import { useShare } from '@/screens/sharing/useShare';
import { useApp } from '@/store/appContext';
import { createLinkedDraft, type DraftRequest } from '@/store/drafts';
import { findNextOccurrence, toMatchDetails } from '@/store/fixtures';
import { selectPickState } from '@/store/pick';
import { selectSquadMatches } from '@/store/selectors';

/** Chooses a kick-off, creates its draft and link, and opens the share sheet. */
export function useAskWhoIsIn(squadId: string) {
  const app = useApp();
  const { database, services } = app;
  const { checkAccess, confirmLinkNotice } = useServerAccess();
  const { shareTeamSheet } = useShare();
  const [isCreating, setIsCreating] = useState(false);

  async function createAndShare(request: DraftRequest) {
    setIsCreating(true);
    const draft = await createLinkedDraft(app, request).finally(() => setIsCreating(false));
    // Not awaited: on iOS it resolves only when the share sheet closes.
    void shareTeamSheet(draft);
  }

  function chooseKickoff() {
    const state = database.getState();
    const [lastMatch] = selectSquadMatches(state, squadId);
    const { teamAStyleId, teamBStyleId } = lastMatch ?? DEFAULT_STYLE_IDS;
    const { size } = selectPickState(state, squadId);
    const kickoff = suggestDraftKickoff(lastMatch?.kickoff, services.getNow());
    openSheet((close) => (
      <KickoffSheet
        title="When’s the game?"
        subtitle="You’ll get a link to send to the group."
        submitLabel="Get the link"
        details={{ kickoff, pitch: lastMatch?.pitch ?? '' }}
        onSubmit={async (details) => {
          if (details.kickoff <= services.getNow()) {
            throw new UserFacingError('That kick-off has passed. Choose a later time.');
          }
          await createAndShare({ ...details, squadId, size, teamAStyleId, teamBStyleId });
        }}
        onClose={close}
      />
    ));
  }

  async function askWhoIsIn() {
    if (!checkAccess('ask who’s in') || !(await confirmLinkNotice())) return;
    const now = services.getNow();
    const occurrence = findNextOccurrence(database.getState(), squadId, now);
    if (!occurrence || isPicked(occurrence.match)) return chooseKickoff();
    const { pitch, size } = occurrence.fixture;
    openActionMenu('Which game?', [
      {
        label: formatRelativeKickoff(occurrence.kickoff, now),
        description: pitch || undefined,
        icon: 'calendar',
        onPress: () => createAndShare({ ...toMatchDetails(occurrence), squadId, size }),
      },
      { label: 'Another day or time', icon: 'time', onPress: chooseKickoff },
    ]);
  }

  return { askWhoIsIn, isCreating };
}
