import { useEffect } from 'react';

import { useServices } from './useAppStore';

/** Has the screen reader speak `text` whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  const { device } = useServices();
  useEffect(() => {
    if (text) device.announceText(text);
  }, [device, text]);
}
