import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { navigationRef } from '@/navigation/navigationRef';

import { confirmAction } from './confirmAction';

const upgradePrompts = {
  playerLimit: {
    title: `You’ve reached ${FREE_PLAYER_LIMIT} players`,
    message: `The free plan holds ${FREE_PLAYER_LIMIT} players. Upgrade for as many as you like, or delete someone who no longer plays.`,
  },
  teamStyles: {
    title: 'Your own names and colours',
    message: 'Upgrade to name your teams and choose their shirts.',
  },
};

export async function promptUpgrade(reason: keyof typeof upgradePrompts): Promise<void> {
  const prompt = { ...upgradePrompts[reason], confirmLabel: 'Upgrade', cancelLabel: 'Not now' };
  if (await confirmAction(prompt)) navigationRef.navigate('Upgrade');
}

/** `purpose` completes the title "Sign in to …". */
export async function promptSignIn(purpose: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Sign in to ${purpose}`,
    message: 'An account is free, and you can bring along everything on this device.',
    confirmLabel: 'Sign in',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) navigationRef.navigate('SignIn');
}
