import type { IconName } from '@/components/Icon';
import type { OwnerCollection } from '@/domain/collections';
import { formatKickoff } from '@/domain/dates';
import { formatFixtureTime } from '@/domain/fixtures';
import type { DatabaseState } from '@/store/databaseState';
import type { SyncedEntry } from '@/store/syncMerge';

const COLLECTION_LABELS: Record<OwnerCollection, { noun: string; icon: IconName }> = {
  squads: { noun: 'Squad', icon: 'people' },
  players: { noun: 'Player', icon: 'person' },
  fixtures: { noun: 'Fixture', icon: 'calendar' },
  matches: { noun: 'Match', icon: 'football' },
  fees: { noun: 'Pitch fee', icon: 'wallet' },
};

/** Names a queued record as the organiser knows it. A fee has the id of its match. */
export function describeEntry(
  { collection, record }: SyncedEntry,
  matches: DatabaseState['matches'],
  now: number,
): { title: string; subtitle?: string; icon: IconName } {
  const { noun, icon } = COLLECTION_LABELS[collection];
  if (record.deleted) return { title: `Deleted ${noun.toLowerCase()}`, icon: 'trash' };
  if ('name' in record) return { title: record.name, subtitle: noun, icon };
  if ('weekday' in record) return { title: formatFixtureTime(record), subtitle: noun, icon };
  const match = matches.get(record.id);
  return match
    ? { title: formatKickoff(match.kickoff, now), subtitle: noun, icon }
    : { title: noun, icon };
}
