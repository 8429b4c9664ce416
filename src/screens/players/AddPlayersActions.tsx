import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/Button';
import { useApp } from '@/store/appContext';

import { checkPlayerLimit } from './playerForm';

/** Opens the player editor, or the upgrade prompt at the player limit. */
export function AddPlayerButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const { database } = useApp();
  function openEditor() {
    if (checkPlayerLimit(database)) navigation.navigate('PlayerEditor');
  }
  return (
    <Button label="Add a player" icon="person-add-outline" variant={variant} onPress={openEditor} />
  );
}

/** The actions of an empty player list. `variant` is that of the paste button. */
export function AddPlayersActions({ variant }: Pick<ButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label="Paste names from chat"
        icon="clipboard-outline"
        variant={variant}
        onPress={() => navigation.navigate('PasteList')}
      />
      <AddPlayerButton variant="secondary" />
    </>
  );
}
