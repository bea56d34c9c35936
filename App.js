import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useRef, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ErrorBoundary from './src/components/ErrorBoundary';
import { StoreContext } from './src/hooks/useAppStore';
import { PreviousTapContext } from './src/hooks/useDoubleTapGuard';
import { i18n } from './src/i18n/i18n';
import AppNavigation from './src/navigation/AppNavigation';
import RenderErrorScreen from './src/screens/recovery/RenderErrorScreen';
import { createAppStore } from './src/store/createAppStore';
import { startStore } from './src/store/startStore';
import ThemeProvider from './src/theme/ThemeProvider';

const FONTS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));
  const previousTapRef = useRef(null);
  const isLoading = useStore(store, (state) => state.loadStatus === 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => startStore(store), [store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreContext value={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <PreviousTapContext value={previousTapRef}>
                  <ErrorBoundary Fallback={RenderErrorScreen}>
                    <AppNavigation />
                  </ErrorBoundary>
                </PreviousTapContext>
              </ThemeProvider>
            </I18nextProvider>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
