import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

/** Updates `now`, `today` and `deviceLocale` at midnight and on each return to the foreground. */
export function startClock(store) {
  const { device } = store.services;
  let midnightTimer;

  function scheduleMidnightUpdate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateClock, startOfTomorrow() - Date.now());
  }

  function updateClock() {
    const now = new Date();
    const { today } = store.getState();
    store.setState({
      now,
      today: isEqual(today, startOfDay(now)) ? today : startOfDay(now),
      deviceLocale: device.getLocale(),
    });
    scheduleMidnightUpdate();
  }

  scheduleMidnightUpdate();
  return [device.subscribeToForeground(updateClock), () => clearTimeout(midnightTimer)];
}
