import type { CallableRequest } from '@/domain/serverApi';
import { createUnavailableError } from '@/services/serverApi';

import type { AppContextValue } from './appContext';
import { cacheServerRecord } from './recordActions';

/** Creates or replaces a custom team on the server, which checks the tier. */
export async function saveTeamStyle(
  { services, session, database }: AppContextValue,
  request: CallableRequest<'saveTeamStyle'>,
): Promise<void> {
  if (!session.store.getState().isOnline) throw createUnavailableError();
  const { teamStyle } = await services.serverApi.callFunction('saveTeamStyle', request);
  await cacheServerRecord(database, 'teamStyles', teamStyle.id, teamStyle);
}
