import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

/** Below this width, a label would make the title "Who’s playing?" wrap. */
const MIN_LABELLED_WIDTH = 370;

/** The `action` of a `TabHeader` that opens the list preview. */
export function PasteListButton() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const props = {
    icon: 'clipboard-outline',
    label: 'Paste list',
    onPress: () => navigation.navigate('PasteList'),
  } as const;
  return width / fontScale >= MIN_LABELLED_WIDTH ? (
    <Button variant="onFill" size="small" {...props} />
  ) : (
    <IconButton colour="onFill" background="onFillTint" {...props} />
  );
}
