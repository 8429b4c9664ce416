import { ListRow } from '@/components/ListRow';
import { normalizeText } from '@/domain/text';

/** The last row of a player list. With a search `query`, it offers that text as the name. */
export function AddPlayerRow({ query, onPress }: { query: string; onPress(name: string): void }) {
  const name = normalizeText(query);
  return (
    <ListRow
      icon="person-add-outline"
      title={name ? `Add “${name}”` : 'Add someone new'}
      titleColour="primaryText"
      trailing={null}
      onPress={() => onPress(name)}
    />
  );
}
