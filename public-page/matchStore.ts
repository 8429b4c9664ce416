import { createStore } from 'zustand';

import type { PublicMatch, VisitorReply } from '@/domain/publicApi';

import { fetchMatch, getFailureReason, postOwnReply, type FailureReason } from './api';
import { persistDeviceId, readVisitor, rememberReply } from './visitorStorage';

export type MatchState =
  | { status: 'loading' }
  | { status: 'loaded'; match: PublicMatch; loadedAt: number }
  | { status: 'failed'; reason: FailureReason };

export type MatchStore = ReturnType<typeof createMatchStore>;

export function createMatchStore(slug: string) {
  const store = createStore<MatchState>(() => ({ status: 'loading' }));
  const setState = (state: MatchState) => store.setState(state, true);
  const setMatch = (match: PublicMatch) =>
    setState({ status: 'loaded', match, loadedAt: Date.now() });
  // A response is applied only if no later load or reply has superseded it.
  let version = 0;

  /** A page that already shows the match keeps it when the connection or the server fails. */
  async function loadMatch(): Promise<void> {
    const loadVersion = ++version;
    if (store.getState().status === 'failed') setState({ status: 'loading' });
    try {
      const match = await fetchMatch(slug, readVisitor().deviceId);
      if (loadVersion === version) setMatch(match);
    } catch (error) {
      const reason = getFailureReason(error);
      const keepsMatch = store.getState().status === 'loaded' && reason !== 'notShared';
      if (loadVersion === version && !keepsMatch) setState({ status: 'failed', reason });
    }
  }

  /** Resolves with the reason of a failure, or null once the reply is stored. */
  async function sendReply(reply: VisitorReply): Promise<FailureReason | null> {
    const state = store.getState();
    const hasReplied = state.status === 'loaded' && state.match.reply !== null;
    try {
      const match = await postOwnReply({ ...reply, slug, deviceId: persistDeviceId() }, hasReplied);
      rememberReply(slug, reply);
      version += 1;
      setMatch(match);
      return null;
    } catch (error) {
      const reason = getFailureReason(error);
      if (['notShared', 'repliesClosed', 'matchFull'].includes(reason)) await loadMatch();
      return reason;
    }
  }

  return { slug, store, loadMatch, sendReply };
}
