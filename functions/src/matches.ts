import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { recordSchemas, type RecordTypes } from '@/domain/collections';
import { listLineupPlayers } from '@/domain/lineup';
import { matchSchema, type Match } from '@/domain/records';
import { ServerError } from '@/domain/serverApi';
import { buildTeamSheet, type TeamSheet } from '@/domain/teamSheet';

export function getMatchReference(firestore: Firestore, matchId: string): DocumentReference {
  return firestore.collection('matches').doc(matchId);
}

/** Returns undefined for a missing document, a tombstone and an invalid record. */
export function parseMatch(snapshot: DocumentSnapshot): Match | undefined {
  return matchSchema.safeParse(snapshot.data()).data;
}

export function requireOwnedMatch(snapshot: DocumentSnapshot, accountId: string): Match {
  const match = parseMatch(snapshot);
  if (!match)
    throw new ServerError('notFound', 'This match has been deleted or hasn’t synced yet.');
  if (match.ownerId !== accountId) {
    throw new ServerError('permissionDenied', 'This match belongs to another account.');
  }
  return match;
}

/** The owner chooses the ids in a match, so records of other accounts must be left out. */
async function readOwnedRecords<Name extends 'players' | 'teamStyles'>(
  firestore: Firestore,
  collection: Name,
  ownerId: string,
  ids: string[],
): Promise<Map<string, RecordTypes[Name]>> {
  const references = [...new Set(ids)].map((id) => firestore.collection(collection).doc(id));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  const records = new Map<string, RecordTypes[Name]>();
  for (const snapshot of snapshots) {
    const record = recordSchemas[collection].safeParse(snapshot.data()).data;
    if (record?.ownerId === ownerId) records.set(snapshot.id, record);
  }
  return records;
}

export async function loadTeamSheet(firestore: Firestore, match: Match): Promise<TeamSheet> {
  const playerIds = listLineupPlayers(match.lineup).map((player) => player.id);
  const styleIds = [match.teamAStyleId, match.teamBStyleId];
  const [players, teamStyles] = await Promise.all([
    readOwnedRecords(firestore, 'players', match.ownerId, playerIds),
    readOwnedRecords(firestore, 'teamStyles', match.ownerId, styleIds),
  ]);
  return buildTeamSheet(match, players, teamStyles);
}
