import { createContext, useContext, useEffect } from 'react';

export const OverlayContext = createContext(null);

/** Returns the functions that open sheets, dialogs and toasts. See `createOverlays`. */
export function useOverlays() {
  return useContext(OverlayContext);
}

/** Keeps `closeAll` from closing the open overlays while `isLocked`. */
export function useOverlayLock(isLocked) {
  const { lockOverlays } = useOverlays();
  useEffect(() => (isLocked ? lockOverlays() : undefined), [isLocked, lockOverlays]);
}
