import { useStore } from 'zustand';

import type { MatchStore } from '../matchStore';
import { FailureView } from './FailureView';
import { LoadingView } from './LoadingView';
import { MatchView } from './MatchView';

export function Page({ matchStore }: { matchStore: MatchStore }) {
  const state = useStore(matchStore.store);
  return (
    <>
      {state.status === 'loading' && <LoadingView />}
      {state.status === 'failed' && (
        <FailureView reason={state.reason} onRetry={() => void matchStore.loadMatch()} />
      )}
      {state.status === 'loaded' && (
        <MatchView match={state.match} loadedAt={state.loadedAt} matchStore={matchStore} />
      )}
      <footer className="footer">
        Teams picked with <a href="/">Evensides</a>
      </footer>
    </>
  );
}
