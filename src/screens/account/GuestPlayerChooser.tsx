import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRows';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { showToast } from '@/components/toast';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { formatCount } from '@/domain/text';
import type { GuestPlayer, GuestUploadPlan } from '@/store/guestData';

function describeCandidate({ gameCount, isDuplicate, namesakeId }: GuestPlayer, isChosen: boolean) {
  if (!isDuplicate) return formatCount(gameCount, 'game');
  if (isChosen) return 'Added as a second player with this name';
  return namesakeId
    ? 'Games go to the player with this name in your account'
    : 'Your account already has this name';
}

interface GuestPlayerChooserProps {
  plan: GuestUploadPlan;
  playerIds: readonly string[];
  disabled: boolean;
  onChange(playerIds: readonly string[]): void;
}

/** Not virtualised: a guest has at most `FREE_PLAYER_LIMIT` players. */
export function GuestPlayerChooser({
  plan,
  playerIds,
  disabled,
  onChange,
}: GuestPlayerChooserProps) {
  const navigation = useNavigation();
  const { candidates, capacity } = plan;
  const newPlayerCount = candidates.filter(({ namesakeId }) => !namesakeId).length;
  const capacityLabel = capacity === 0 ? 'no more players' : formatCount(capacity, 'more player');

  function togglePlayer(id: string) {
    if (playerIds.includes(id)) onChange(playerIds.filter((other) => other !== id));
    else if (playerIds.length < capacity) onChange([...playerIds, id]);
    else showToast({ message: `Your account has room for ${capacityLabel}.` });
  }

  if (candidates.length === 0) return null;
  return (
    <>
      {newPlayerCount > capacity && (
        <Notice
          icon="people"
          tone="warning"
          title={`Room for ${capacityLabel}`}
          message={`The free plan holds ${FREE_PLAYER_LIMIT}. Anyone who doesn’t fit stays on this device, and you can upload them later.`}
          action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }}
        />
      )}
      <Section title="Players to bring" detail={`${playerIds.length} of ${candidates.length}`}>
        <ListCard>
          {candidates.map((candidate) => {
            const { id, name } = candidate.player;
            const isChosen = playerIds.includes(id);
            return (
              <ChoiceRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={describeCandidate(candidate, isChosen)}
                isChecked={isChosen}
                disabled={disabled}
                onPress={() => togglePlayer(id)}
              />
            );
          })}
        </ListCard>
      </Section>
    </>
  );
}
