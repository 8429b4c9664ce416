import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';
import type { Player } from '@/domain/records';
import { removeRecordRoutes } from '@/navigation/removeRoutes';
import { useApp } from '@/store/appContext';
import { deleteRecord } from '@/store/recordActions';

interface DeletePlayerButtonProps {
  player: Player;
  /** Runs after the confirmation and before the player's screens close. */
  onConfirm?(): void;
}

export function DeletePlayerButton({ player, onConfirm }: DeletePlayerButtonProps) {
  const navigation = useNavigation();
  const { database } = useApp();

  async function confirmAndDeletePlayer() {
    const isConfirmed = await confirmAction({
      title: `Delete ${player.name}?`,
      message: 'Past line-ups and everyone else’s records stay as they are. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    navigation.dispatch(removeRecordRoutes([player.id]));
    await deleteRecord(database, 'players', player.id);
    showToast({ message: `${player.name} deleted` });
  }

  return (
    <Button
      label="Delete player"
      icon="trash-outline"
      variant="dangerSecondary"
      onPress={confirmAndDeletePlayer}
    />
  );
}
