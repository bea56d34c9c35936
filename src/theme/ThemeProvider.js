import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSelector, useServices } from '../hooks/useAppStore';
import { getLibraryThemes } from './libraryThemes';
import { IsDarkContext } from './useColors';

export default function ThemeProvider({ children }) {
  const { device } = useServices();
  const appearance = useSelector((state) => state.data.settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // Native pickers follow the native appearance and are unreadable if it differs from the theme.
  useEffect(() => {
    device.setAppearance(appearance);
  }, [device, appearance]);

  return (
    <IsDarkContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={getLibraryThemes(isDark).paper}>{children}</PaperProvider>
    </IsDarkContext>
  );
}
