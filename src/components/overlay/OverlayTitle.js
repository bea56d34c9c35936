import { useEffect, useRef } from 'react';

import { useServices } from '../../hooks/useAppStore';
import Typography from '../Typography';

/** Takes the screen reader's focus, because the control that had it is now hidden. */
export default function OverlayTitle(props) {
  const { device } = useServices();
  const titleRef = useRef(null);

  useEffect(() => {
    device.setScreenReaderFocus(titleRef.current);
  }, [device]);

  return <Typography ref={titleRef} role="heading" {...props} />;
}
