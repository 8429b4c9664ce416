import * as z from 'zod';

import { confirmAction } from '@/components/confirmAction';
import { promptSignIn } from '@/components/prompts';
import { useApp } from '@/store/appContext';
import { enableLink, requireConnection } from '@/store/links';
import { definePreference } from '@/store/preferences';

const linkNoticePreference = definePreference('linkNoticeAccepted', z.boolean(), false);

/** The steps that precede every request for a link or an email. */
export function useServerAccess() {
  const app = useApp();
  const { database, session } = app;

  /** Prompts a guest to sign in for `purpose` and returns false; throws while offline. */
  function checkAccess(purpose: string): boolean {
    if (!session.store.getState().account) {
      void promptSignIn(purpose);
      return false;
    }
    requireConnection(app);
    return true;
  }

  /** Says what a link reveals, until the organiser has accepted that once on this device. */
  async function confirmLinkNotice(): Promise<boolean> {
    if (linkNoticePreference.selectValue(database.getState())) return true;
    const isAccepted = await confirmAction({
      title: 'Anyone with the link can see this match',
      message:
        'That means the players’ names, the time and the pitch, but never ratings. If children are playing, send it only to parents and coaches. You can turn it off at any time.',
      confirmLabel: 'Create link',
    });
    if (isAccepted) await linkNoticePreference.setValue(database, true);
    return isAccepted;
  }

  async function requestLink(matchId: string): Promise<void> {
    if (checkAccess('share a link') && (await confirmLinkNotice())) await enableLink(app, matchId);
  }

  return { checkAccess, confirmLinkNotice, requestLink };
}
