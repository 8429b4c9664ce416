import { publicMatchRequestSchema, rsvpRequestSchema } from '@/domain/publicApi';

import { createCallable } from '../callable';
import type { ServerContext } from '../serverContext';
import { createLink } from './createLink';
import { createMatchDeletionTrigger } from './deleteMatchReplies';
import { getPublicMatch } from './getPublicMatch';
import { createPublicEndpoint } from './publicEndpoint';
import { removeRsvp } from './removeRsvp';
import { revokeLink } from './revokeLink';
import { submitRsvp } from './submitRsvp';
import { updateRsvp } from './updateRsvp';

/** Returns the functions behind public links and replies, keyed by their deployed names. */
export function createLinkFunctions(context: ServerContext) {
  return {
    createLink: createCallable(context, 'createLink', createLink),
    revokeLink: createCallable(context, 'revokeLink', revokeLink),
    removeRsvp: createCallable(context, 'removeRsvp', removeRsvp),
    deleteMatchReplies: createMatchDeletionTrigger(context),
    getPublicMatch: createPublicEndpoint(context, 'GET', publicMatchRequestSchema, getPublicMatch),
    submitRsvp: createPublicEndpoint(context, 'POST', rsvpRequestSchema, submitRsvp),
    updateRsvp: createPublicEndpoint(context, 'POST', rsvpRequestSchema, updateRsvp),
  };
}
