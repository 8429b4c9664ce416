import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { Match } from '@/domain/records';
import { useServerAccess } from '@/screens/sharing/useServerAccess';
import { useShare } from '@/screens/sharing/useShare';
import { useDatabase, useSession } from '@/store/appContext';

export function NoRepliesCard({ match, isOpen }: { match: Match; isOpen: boolean }) {
  const isGuest = useSession((state) => !state.account);
  const hasLink = useDatabase((state) => state.links.has(match.id));
  const { requestLink } = useServerAccess();
  const { shareTeamSheet } = useShare();

  function renderContent() {
    const common = { isCompact: true, icon: 'chatbubbles' } as const;
    if (!isOpen) {
      const reason = match.status === 'cancelled' ? 'was called off' : 'is over';
      return (
        <EmptyState
          {...common}
          title="No replies"
          message={`This match ${reason}, so replies are closed.`}
        />
      );
    }
    if (hasLink) {
      return (
        <EmptyState
          {...common}
          title="No replies yet"
          message="Send the link, and replies show here as they come in."
        >
          <Button label="Send the link" variant="secondary" onPress={() => shareTeamSheet(match)} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        {...common}
        title="Find out who’s coming"
        message="Share a link, and people answer In, Maybe or Out without an account."
      >
        <Button
          label={isGuest ? 'Sign in for a link' : 'Turn on the link'}
          icon="link"
          variant="secondary"
          onPress={() => requestLink(match.id)}
        />
      </EmptyState>
    );
  }

  return <Card>{renderContent()}</Card>;
}
