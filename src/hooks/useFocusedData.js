import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppStore } from './useAppStore';

/**
 * Returns all of `data`, but renders on a change only while the screen is focused. A screen stays
 * mounted behind the next one, and must not add to the cost of each tap there.
 */
export function useFocusedData() {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener) => store.subscribe(() => isFocused && listener()),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => store.getState().data);
}
