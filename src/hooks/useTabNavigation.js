import { useNavigation } from '@react-navigation/native';

/** Returns `openTab(name, params)`, which also closes the screens above the tabs. */
export function useTabNavigation() {
  const navigation = useNavigation();
  return (name, params) => navigation.navigate('Tabs', { screen: name, params }, { pop: true });
}
