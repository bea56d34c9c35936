import { useState } from 'react';
import { View } from 'react-native';
import { Host, Portal } from 'react-native-portalize';
import { useStore } from 'zustand';

import { OverlayContext } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';
import { createOverlays } from './createOverlays';
import OverlayStack from './OverlayStack';

/** Every overlay shares one portal, because closing a portal remounts the portals after it. */
export default function OverlayHost({ children }) {
  const [overlays] = useState(createOverlays);
  const hasOverlay = useStore(overlays.store, (state) => state.overlays.length > 0);
  return (
    <OverlayContext value={overlays}>
      <Host>
        <View aria-hidden={hasOverlay} collapsable={false} style={layout.fill}>
          {children}
        </View>
        <Portal>
          <OverlayStack />
        </Portal>
      </Host>
    </OverlayContext>
  );
}
