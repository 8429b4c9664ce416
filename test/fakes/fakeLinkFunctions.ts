import { ServerError } from '@/domain/serverApi';

import { buildLink } from '../support/factories';

/** Handlers for the `functions` option that act on the fake server that `getServer` returns. */
export function createFakeLinkFunctions(getServer) {
  return {
    createLink: jest.fn(({ matchId }) => {
      const match = getServer().getDocument('matches', matchId);
      if (!match || match.deleted)
        throw new ServerError('notFound', 'This match has been deleted.');
      const link = buildLink({ id: matchId });
      getServer().setDocument('links', link);
      return { link };
    }),
    revokeLink: jest.fn(({ matchId }) => getServer().removeDocument('links', matchId)),
    removeRsvp: jest.fn(({ rsvpId }) => getServer().removeDocument('rsvps', rsvpId)),
    sendTeamSheet: jest.fn(({ recipients }) => ({ accepted: recipients, rejected: [] })),
  };
}
