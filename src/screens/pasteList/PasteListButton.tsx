import { useNavigation } from '@react-navigation/native';

import { TabHeaderAction } from '@/components/TabHeader';

export function PasteListButton() {
  const navigation = useNavigation();
  return (
    <TabHeaderAction
      icon="clipboard-outline"
      label="Paste list"
      onPress={() => navigation.navigate('PasteList')}
    />
  );
}
