import { useNavigation } from '@react-navigation/native';

import { confirmAction } from '@/components/confirmAction';
import { KickoffSheet, type KickoffDetails } from '@/components/KickoffSheet';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { FREE_HISTORY_MONTHS } from '@/domain/limits';
import { getScore, hasTeams, NO_SCORE, type Score } from '@/domain/matchState';
import type { Match, MatchInput } from '@/domain/records';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useSaveWarnings } from '@/screens/board/useSaveWarnings';
import type { EditableField } from '@/screens/board/WarningRow';
import { playSuccessHaptic } from '@/services/haptics';
import { useApp } from '@/store/appContext';
import { applyMatchChanges, updateMatch, type MatchChanges } from '@/store/matches';

import { ScoreSheet } from './ScoreSheet';

/** A warning can open the other field's sheet above the first; both are then saved together. */
interface Edit {
  field: EditableField;
  changes: MatchChanges;
  closeSheets(): void;
}

function confirmHiddenKickoff(): Promise<boolean> {
  return confirmAction({
    title: 'This date hides the match',
    message: `The free plan shows the last ${FREE_HISTORY_MONTHS} months. The match will be kept and count in records, but you won’t be able to open it.`,
    confirmLabel: 'Use this date',
  });
}

/** Returns functions that open the score and kick-off sheets of `match`. */
export function useMatchEditor(match: Match) {
  const { database } = useApp();
  const navigation = useNavigation();
  const saveWithWarnings = useSaveWarnings();
  const cutoff = useHistoryCutoff();
  const getStoredMatch = () => database.getState().matches.get(match.id) ?? match;

  function submitEdit({ field, changes, closeSheets }: Edit): Promise<void> {
    const editedMatch = applyMatchChanges(getStoredMatch(), changes);
    const includeFixes = ({ kickoff }: MatchInput) =>
      kickoff === editedMatch.kickoff ? changes : { ...changes, kickoff };
    return saveWithWarnings({
      match: editedMatch,
      async onSave(fixedMatch) {
        await updateMatch(database, match.id, includeFixes(fixedMatch));
        closeSheets();
        playSuccessHaptic();
      },
      onEdit(nextField, fixedMatch) {
        if (nextField === field) return;
        const nextEdit = { field: nextField, changes: includeFixes(fixedMatch), closeSheets };
        const needsTeams = nextField === 'score' && !hasTeams(fixedMatch);
        return needsTeams ? completeDraft(nextEdit) : openEditor(nextEdit);
      },
    });
  }

  /** A score without teams would count for nobody, so the past-match form takes both. */
  async function completeDraft({ changes }: Edit) {
    await updateMatch(database, match.id, changes);
    navigation.navigate('PastMatch', { draftId: match.id });
  }

  async function submitScore(edit: Edit, score: Score | null) {
    if (score) return submitEdit({ ...edit, changes: { ...edit.changes, ...score } });
    // Clearing is deliberate, so it offers Undo instead of a warning about the missing score.
    const previousScore = getScore(getStoredMatch());
    await updateMatch(database, match.id, { ...edit.changes, ...NO_SCORE });
    edit.closeSheets();
    if (!previousScore) return;
    showToast({
      message: 'Score cleared',
      action: { label: 'Undo', onPress: () => updateMatch(database, match.id, previousScore) },
    });
  }

  async function submitKickoff(edit: Edit, { kickoff, pitch }: KickoffDetails) {
    if (kickoff < cutoff && !(await confirmHiddenKickoff())) return;
    await submitEdit({ ...edit, changes: { ...edit.changes, kickoff, pitch } });
  }

  function openEditor({ field, changes, closeSheets }: Edit) {
    const shownMatch = applyMatchChanges(getStoredMatch(), changes);
    openSheet((close) => {
      const edit = {
        field,
        changes,
        closeSheets() {
          close();
          closeSheets();
        },
      };
      return field === 'score' ? (
        <ScoreSheet
          match={shownMatch}
          onSubmit={(score) => submitScore(edit, score)}
          onClose={close}
        />
      ) : (
        <KickoffSheet
          details={shownMatch}
          submitLabel="Save"
          closesOnSubmit={false}
          onSubmit={(details) => submitKickoff(edit, details)}
          onClose={close}
        />
      );
    });
  }

  const startEdit = (field: EditableField) => openEditor({ field, changes: {}, closeSheets() {} });
  return { editScore: () => startEdit('score'), editKickoff: () => startEdit('kickoff') };
}
