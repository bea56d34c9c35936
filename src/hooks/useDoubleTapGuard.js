import { createContext, useContext, useId } from 'react';

export const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

/** A ref that all controls share, because a second tap lands on whatever the first one revealed. */
export const PreviousTapContext = createContext(null);

function isSecondTap({ time, x, y }, previousTap) {
  if (!previousTap || Math.abs(time - previousTap.time) >= DOUBLE_TAP_MS) return false;
  // A screen reader's press has no position, so its distance is NaN and it always counts.
  return Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_DISTANCE;
}

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap. A control that `isRepeatable`
 * accepts it if the first tap was its own.
 */
export function useDoubleTapGuard(onPress, isRepeatable = false) {
  const controlId = useId();
  const previousTapRef = useContext(PreviousTapContext);

  return function handlePress({ nativeEvent }) {
    // The event's own time, since the first tap's render can delay this handler. A touch event
    // spells it `timestamp`, and a click event `timeStamp`.
    const time = nativeEvent.timestamp ?? nativeEvent.timeStamp;
    const tap = { controlId, time, x: nativeEvent.pageX, y: nativeEvent.pageY };
    const isRepetition = isRepeatable && previousTapRef.current?.controlId === controlId;
    if (!isRepetition && isSecondTap(tap, previousTapRef.current)) return;
    previousTapRef.current = tap;
    onPress();
  };
}
