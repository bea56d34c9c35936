import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useAppStore';

/** Takes Android's back button while mounted. The listener that subscribed last is asked first. */
export function useBackButton(onPress) {
  const { device } = useServices();
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => device.subscribeToBackButton(() => handlePress()), [device]);
}
