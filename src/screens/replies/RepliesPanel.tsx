import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { rsvpAnswerSchema, type RsvpAnswer } from '@/domain/fields';
import { MAX_RSVP_COUNT } from '@/domain/limits';
import { applyCurrentNames } from '@/domain/lineup';
import { shouldAskForReplies } from '@/domain/publicApi';
import type { Match } from '@/domain/records';
import { ANSWER_LABELS, countReplies } from '@/domain/replies';
import { formatList } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { useServerAccess } from '@/screens/sharing/useServerAccess';
import { useDatabase, useSession } from '@/store/appContext';
import { selectDeclinedPlayerIds, selectResolvedReplies } from '@/store/replies';
import { spacing, type ColourName } from '@/theme';

import { NoRepliesCard } from './NoRepliesCard';
import { ReplyRow } from './ReplyRow';

const ANSWERS = rsvpAnswerSchema.options;
const ANSWER_ICONS: Record<RsvpAnswer, { name: IconName; colour: ColourName }> = {
  in: { name: 'checkmark-circle', colour: 'successText' },
  maybe: { name: 'help-circle', colour: 'warning' },
  out: { name: 'close-circle', colour: 'dangerText' },
};

function ReplyCounts({ counts }: { counts: Record<RsvpAnswer, number> }) {
  return (
    <Row aria-live="polite">
      {ANSWERS.map((answer) => (
        <Card key={answer} accessible testID={`count-${answer}`} style={styles.count}>
          <Text variant="title">{counts[answer]}</Text>
          <Row gap="xs">
            <Icon {...ANSWER_ICONS[answer]} size={16} />
            <Text variant="captionStrong" colour="textMuted" maxFontSizeMultiplier={1.3}>
              {ANSWER_LABELS[answer]}
            </Text>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

function DropOutNotice({ match }: { match: Match }) {
  const navigation = useNavigation();
  const declinedIds = useDatabase((state) => selectDeclinedPlayerIds(state, match.id));
  const { teamA, teamB } = applyCurrentNames(
    match.lineup,
    useDatabase((state) => state.players),
  );
  const names = [...teamA, ...teamB]
    .filter(({ id }) => declinedIds.has(id))
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Notice
      icon="warning"
      tone="warning"
      message={`${formatList(names)} ${names.length === 1 ? 'is' : 'are'} picked but replied Out.`}
      action={{
        label: 'Make a late change',
        onPress: () => navigation.navigate('LateChange', { matchId: match.id }),
      }}
    />
  );
}

export function RepliesPanel({ match }: { match: Match }) {
  const replies = useDatabase((state) => selectResolvedReplies(state, match.id));
  const hasLink = useDatabase((state) => state.links.has(match.id));
  const needsConnection = useSession(({ account, isOnline }) => !!account && !isOnline);
  const { requestLink } = useServerAccess();
  const isOpen = shouldAskForReplies(match, useNow());
  const counts = countReplies(replies);

  return (
    <Column gap="md">
      {isOpen && needsConnection && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title="Needs connection"
          message="New replies will show when you’re back online."
        />
      )}
      {replies.length === 0 ? (
        <NoRepliesCard match={match} isOpen={isOpen} />
      ) : (
        <ReplyCounts counts={counts} />
      )}
      {isOpen && replies.length > 0 && !hasLink && (
        <Notice
          icon="link"
          message="The link is off, so nobody can reply."
          action={{ label: 'Turn on the link', onPress: () => requestLink(match.id) }}
        />
      )}
      {isOpen && replies.length >= MAX_RSVP_COUNT && (
        <Notice
          icon="people"
          message={`A match takes ${MAX_RSVP_COUNT} replies. Remove one to make room.`}
        />
      )}
      {isOpen && <DropOutNotice match={match} />}
      {ANSWERS.filter((answer) => counts[answer] > 0).map((answer) => (
        <Section key={answer} title={`${ANSWER_LABELS[answer]} · ${counts[answer]}`}>
          <ListCard>
            {replies
              .filter((reply) => reply.answer === answer)
              .map((reply) => (
                <ReplyRow key={reply.id} reply={reply} match={match} />
              ))}
          </ListCard>
        </Section>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, alignItems: 'center', gap: 0, padding: spacing.sm, paddingBottom: spacing.md },
});
