import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOverlays } from '../../hooks/useOverlays';
import Toast from './Toast';

export default function OverlayStack() {
  const { overlays, toast } = useStore(useOverlays().store);
  return (
    <>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          actionLabel={toast.actionLabel}
          onClose={toast.close}
        />
      )}
      {overlays.map(({ id, Component, props, close }, index) => {
        const isTopmost = index === overlays.length - 1;
        return (
          <View
            key={id}
            role="dialog"
            aria-modal={isTopmost}
            aria-hidden={!isTopmost}
            accessibilityViewIsModal={isTopmost}
            style={StyleSheet.absoluteFill}
          >
            <Component {...props} onClose={close} />
          </View>
        );
      })}
    </>
  );
}
