import { teamStyleSchema } from '@/domain/records';
import { ServerError } from '@/domain/serverApi';
import { PRESET_TEAM_STYLES } from '@/domain/teamStyles';

import { getTier, getUserReference } from './accounts';
import type { CallableHandler } from './callable';

/** Creates or replaces a custom team name and colour, which the paid tier alone allows. */
export const saveTeamStyle: CallableHandler<'saveTeamStyle'> = async (context, caller, request) => {
  const { firestore } = context;
  if (getTier(await getUserReference(firestore, caller.id).get()) !== 'paid') {
    throw new ServerError('paidTierRequired', 'Upgrade to use your own team names and colours.');
  }
  if (PRESET_TEAM_STYLES.some((preset) => preset.id === request.id)) {
    throw new ServerError('invalidRequest', 'The built-in teams can’t be changed.');
  }

  const reference = firestore.collection('teamStyles').doc(request.id);
  return firestore.runTransaction(async (transaction) => {
    const stored = teamStyleSchema.optional().parse((await transaction.get(reference)).data());
    if (stored && stored.ownerId !== caller.id) {
      throw new ServerError('permissionDenied', 'This team belongs to another account.');
    }
    const createdAt = stored?.createdAt ?? context.getNow();
    const teamStyle = { ...request, ownerId: caller.id, createdAt };
    transaction.set(reference, teamStyle);
    return { teamStyle };
  });
};
