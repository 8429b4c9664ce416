import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '@/components/menus';
import { showErrorToast, showToast } from '@/components/toast';
import type { Match } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useGoBack } from '@/hooks/useGoBack';
import { useApp } from '@/store/appContext';
import {
  beginMatchDeletion,
  pickPlayersAgain,
  preparePickForDraft,
  setMatchCancelled,
} from '@/store/matches';

export type MatchActions = ReturnType<typeof useMatchActions>;

/** Returns the actions of Match Detail, in the form that both its menu and its buttons use. */
export function useMatchActions(match: Match) {
  const { database } = useApp();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const matchId = match.id;
  const openPick = () => navigation.navigate('Tabs', { screen: 'Pick' }, { pop: true });

  async function pickTeams() {
    await preparePickForDraft(database, match);
    openPick();
  }

  async function pickAgain() {
    const { tickedCount, missingCount } = await pickPlayersAgain(database, match);
    openPick();
    const missingNote = missingCount > 0 ? `, ${missingCount} no longer in the squad` : '';
    showToast({ message: `${formatCount(tickedCount, 'player')} ticked${missingNote}` });
  }

  async function reinstate() {
    await setMatchCancelled(database, matchId, false);
    showToast({ message: 'Match reinstated' });
  }

  async function callOff() {
    await setMatchCancelled(database, matchId, true);
    showToast({ message: 'Match called off', action: { label: 'Undo', onPress: reinstate } });
  }

  function deleteMatch() {
    goBack();
    const deletion = beginMatchDeletion(database, matchId);
    showToast({
      message: 'Match deleted',
      action: { label: 'Undo', onPress: deletion.undo },
      onExpire: () => void deletion.commit().catch(showErrorToast),
    });
  }

  return {
    pickTeams: { label: 'Pick teams', icon: 'shirt-outline', onPress: pickTeams },
    completeDraft: {
      label: 'Add teams and score',
      icon: 'create-outline',
      onPress: () => navigation.navigate('PastMatch', { draftId: matchId }),
    },
    editTeams: {
      label: 'Edit teams',
      icon: 'shirt-outline',
      onPress: () => navigation.navigate('TeamBoard', { matchId }),
    },
    lateChange: {
      label: 'Late change',
      description: 'Someone dropped out or turned up',
      icon: 'swap-horizontal',
      onPress: () => navigation.navigate('LateChange', { matchId }),
    },
    pickAgain: {
      label: 'Pick these players again',
      description: 'Ticks them for a new match',
      icon: 'repeat',
      onPress: pickAgain,
    },
    callOff: {
      label: 'Call off',
      description: 'Stays in your history, but not in the stats',
      icon: 'rainy-outline',
      onPress: callOff,
    },
    reinstate: { label: 'Reinstate', icon: 'refresh', onPress: reinstate },
    deleteMatch: {
      label: 'Delete match',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteMatch,
    },
  } satisfies Record<string, MenuAction>;
}
