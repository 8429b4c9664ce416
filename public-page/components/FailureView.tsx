import type { FailureReason } from '../api';
import { Header } from './Header';
import { Icon } from './Icon';

const FAILURES = {
  notShared: {
    icon: 'unlinked',
    title: 'This match is no longer shared.',
    message: 'Ask the organiser for a new link.',
  },
  offline: {
    icon: 'offline',
    title: 'You’re offline',
    message: 'Check your connection. The match will load when you’re back online.',
  },
  unavailable: {
    icon: 'alert',
    title: 'We couldn’t load this match',
    message: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;

function getFailure(reason: FailureReason) {
  // The only invalid request that the page can make has a truncated slug.
  if (reason === 'notShared' || reason === 'invalidRequest') return FAILURES.notShared;
  return reason === 'offline' ? FAILURES.offline : FAILURES.unavailable;
}

export function FailureView({ reason, onRetry }: { reason: FailureReason; onRetry(): void }) {
  const failure = getFailure(reason);
  return (
    <>
      <Header>
        <p className="wordmark">Evensides</p>
      </Header>
      <main className="failure">
        <div className="card stack">
          <span className="status-icon status-icon-large">
            <Icon name={failure.icon} />
          </span>
          <div role="alert">
            <h1 className="heading">{failure.title}</h1>
            <p className="muted">{failure.message}</p>
          </div>
          {failure !== FAILURES.notShared && (
            <button type="button" className="button" onClick={onRetry}>
              Try again
            </button>
          )}
        </div>
      </main>
    </>
  );
}
