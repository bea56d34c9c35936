import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import OverlayHost from '../components/overlay/OverlayHost';
import { getLibraryThemes } from '../theme/libraryThemes';
import { useIsDark } from '../theme/useColors';
import ErrorListener from './ErrorListener';
import LinkListener from './LinkListener';
import RootStack from './RootStack';

// The overlay host stands inside the container, so a sheet can navigate.
export default function AppNavigation() {
  const theme = getLibraryThemes(useIsDark()).navigation;
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <RootStack />
        <ErrorListener />
        {isReady && <LinkListener />}
      </OverlayHost>
    </NavigationContainer>
  );
}
