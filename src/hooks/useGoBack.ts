import { useNavigation } from '@react-navigation/native';

/** Returns to the previous screen, or to the tabs when the screen was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
}
