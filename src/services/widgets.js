import { Platform } from 'react-native';

import { publishAndroidSnapshot } from '../widgets/android/publishAndroidSnapshot';
import { publishIosSnapshot } from '../widgets/ios/publishIosSnapshot';

/** `publish(snapshot)` stores the snapshot where the widgets read it and redraws them. */
export function createWidgetService() {
  return { publish: Platform.OS === 'ios' ? publishIosSnapshot : publishAndroidSnapshot };
}
