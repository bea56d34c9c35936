import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { removeById } from '../../domain/collections';
import ConfirmDialog from './ConfirmDialog';
import ErrorDialog from './ErrorDialog';
import MenuSheet from './MenuSheet';

/** Creates the stack of sheets and dialogs, and the one toast, that `OverlayHost` draws. */
export function createOverlays() {
  const store = createStore(() => ({ overlays: [], toast: null }));
  let lastId = 0;
  let lockCount = 0;

  function createId() {
    lastId += 1;
    return lastId;
  }

  /**
   * Shows `Component` with `props` and `onClose`, and resolves to the argument of `onClose`.
   * A repeated call, as from a double tap, opens nothing and resolves to undefined.
   */
  function openOverlay(Component, props = {}) {
    const { overlays } = store.getState();
    if (overlays.some((overlay) => overlay.Component === Component)) return Promise.resolve();
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = createId();
      function close(result) {
        store.setState((state) => ({ overlays: removeById(state.overlays, id) }));
        resolve(result);
      }
      store.setState({ overlays: [...overlays, { id, Component, props, close }] });
    });
  }

  /** Replaces the current toast. Resolves when it closes, to true if its action was pressed. */
  function showToast({ message, actionLabel }) {
    store.getState().toast?.close(false);
    return new Promise((resolve) => {
      function close(isActionPressed) {
        store.setState({ toast: null });
        resolve(isActionPressed);
      }
      store.setState({ toast: { id: createId(), message, actionLabel, close } });
    });
  }

  return {
    store,
    openOverlay,
    showToast,
    confirmAction: (props) => openOverlay(ConfirmDialog, props),
    showError: (error) => openOverlay(ErrorDialog, { error }),

    /** Shows a `MenuSheet` and runs the chosen action after the sheet has closed. */
    async openMenu(props) {
      const action = await openOverlay(MenuSheet, props);
      await action?.onPress();
    },

    /** Protects unsaved input or running work from `closeAll`. Returns the unlock function. */
    lockOverlays() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },

    closeAll() {
      const { overlays, toast } = store.getState();
      if (lockCount === 0) overlays.forEach((overlay) => overlay.close());
      toast?.close(false);
    },
  };
}
