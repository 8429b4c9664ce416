import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Icon } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { promptUpgrade } from '@/components/prompts';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { DEFAULT_RATING } from '@/domain/limits';
import { LINEUP_GROUPS } from '@/domain/lineup';
import type { Match } from '@/domain/records';
import { ANSWER_LABELS, type ResolvedReply } from '@/domain/replies';
import type { MatchTeams } from '@/domain/teamStyles';
import { useTeams } from '@/hooks/useTeams';
import { navigationRef } from '@/navigation/navigationRef';
import { useApp } from '@/store/appContext';
import { requireConnection } from '@/store/links';
import { getMatchSquadId } from '@/store/matches';
import { PlayerLimitError } from '@/store/players';
import { addReplyToPool, assignReply, removeReply } from '@/store/replies';

import { ReplySheet } from './ReplySheet';

function describeReply(reply: ResolvedReply, { lineup }: Match, teams: MatchTeams): string {
  if (reply.kind === 'new') return 'Not in your pool';
  if (reply.kind === 'ambiguous') {
    const [first, ...others] = reply.candidates;
    return others.length > 0 ? `${others.length + 1} players match` : `Is this ${first?.name}?`;
  }
  const { id, name } = reply.player;
  if (reply.isRepeated) return `Second reply for ${name}: ${ANSWER_LABELS[reply.answer]}`;
  const group = LINEUP_GROUPS.find((key) => lineup[key].some((player) => player.id === id));
  const placement = group && (group === 'bench' ? 'Bench' : teams[group].name);
  const parts = [name !== reply.displayName && name, placement].filter(Boolean);
  return parts.join(' · ') || 'In your pool';
}

interface ReplyRowProps {
  reply: ResolvedReply;
  match: Match;
  /** Runs once the reply has been given a player, or been removed. */
  onChange?(): unknown;
}

export function ReplyRow({ reply, match, onChange }: ReplyRowProps) {
  const app = useApp();
  const { database } = app;
  const teams = useTeams(match);
  const { displayName } = reply;
  const needsChoice = reply.kind === 'ambiguous' || reply.isRepeated;

  async function addToPool() {
    try {
      const playerId = await addReplyToPool(app, reply, getMatchSquadId(database, match));
      showToast({
        message: `${displayName} added, rated ${DEFAULT_RATING}`,
        action: {
          label: 'Edit',
          onPress: () => navigationRef.navigate('PlayerEditor', { playerId }),
        },
      });
      await onChange?.();
    } catch (error) {
      if (!(error instanceof PlayerLimitError)) throw error;
      void promptUpgrade('playerLimit');
    }
  }

  async function assignPlayer({ id }: { id: string }) {
    await assignReply(database, reply.id, id);
    await onChange?.();
  }

  async function confirmAndRemove() {
    requireConnection(app);
    const isConfirmed = await confirmAction({
      title: `Remove the reply from ${displayName}?`,
      message: 'They can reply again while the link is on.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeReply(app, reply.id);
    showToast({ message: 'Reply removed' });
    await onChange?.();
  }

  function openReplySheet() {
    openSheet((close) => (
      <ReplySheet
        reply={reply}
        squadId={getMatchSquadId(database, match)}
        onAssign={assignPlayer}
        onAdd={addToPool}
        onRemove={confirmAndRemove}
        onClose={close}
      />
    ));
  }

  const hasButton = needsChoice || reply.kind === 'new';
  return (
    <Row>
      <View style={layoutStyles.fill}>
        <ListRow
          title={displayName}
          subtitle={describeReply(reply, match, teams)}
          leading={<Avatar name={reply.kind === 'matched' ? reply.player.name : displayName} />}
          trailing={hasButton ? null : <Icon name="ellipsis-horizontal" colour="textMuted" />}
          onPress={openReplySheet}
        />
      </View>
      {hasButton && (
        <Button
          label={needsChoice ? 'Choose' : 'Add to pool'}
          aria-label={`${needsChoice ? 'Choose' : 'Add to pool'}: ${displayName}`}
          variant="secondary"
          size="small"
          onPress={needsChoice ? openReplySheet : addToPool}
        />
      )}
    </Row>
  );
}
