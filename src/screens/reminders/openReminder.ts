import { UserFacingError } from '@/domain/errors';
import { isPicked } from '@/domain/fixtures';
import { navigationRef } from '@/navigation/navigationRef';
import { openOccurrence } from '@/screens/fixtures/occurrenceActions';
import type { PushJob } from '@/services/pushGateway';
import { findOccurrence } from '@/store/fixtures';
import type { LocalDatabase } from '@/store/localDatabase';

/** Chooses the screen from the current records: a match may have been saved since `job` fired. */
export async function openReminder(database: LocalDatabase, job: PushJob): Promise<void> {
  const state = database.getState();
  const { fixtureId, fixtureDate } = job;
  const occurrence =
    fixtureId && fixtureDate ? findOccurrence(state, fixtureId, fixtureDate) : null;
  const match = state.matches.get(job.matchId) ?? occurrence?.match;

  if (job.kind === 'after' && match?.status === 'draft') {
    return navigationRef.navigate('PastMatch', { draftId: match.id });
  }
  if (occurrence && !isPicked(match)) {
    if (job.kind === 'before') return openOccurrence(database, occurrence);
    const params = { fixtureId: occurrence.fixture.id, fixtureDate: occurrence.date };
    return navigationRef.navigate('PastMatch', params);
  }
  if (!match) throw new UserFacingError('That match is no longer on this device.');
  const needsScore = job.kind === 'after' && match.status === 'saved';
  navigationRef.navigate('MatchDetail', {
    matchId: match.id,
    ...(needsScore && { action: 'score' }),
  });
}
