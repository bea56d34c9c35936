import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** Returns the functions that open sheets, dialogs and toasts. See `createOverlays`. */
export function useOverlays() {
  return useContext(OverlayContext);
}
