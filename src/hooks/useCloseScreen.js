import { useNavigation } from '@react-navigation/native';

/** Returns `closeScreen()`. The second tap of a double tap does not close the screen underneath. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
