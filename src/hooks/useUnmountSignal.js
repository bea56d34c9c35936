import { useEffect, useRef } from 'react';

/** Returns `getSignal()`, whose AbortSignal aborts when the component unmounts. */
export function useUnmountSignal() {
  const controllerRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  return () => controllerRef.current.signal;
}
