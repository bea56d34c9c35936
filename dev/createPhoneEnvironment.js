import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '../src/services/createDeviceServices';
import { registerWidgetTask } from '../src/widgets/registerWidgetTask';
import { createFakeBilling } from './fakeBilling';

/** The device services with fake billing. The menu items join Expo's own developer menu. */
export function createPhoneEnvironment() {
  registerWidgetTask();
  return {
    services: { ...createDeviceServices(), billing: createFakeBilling() },
    initialOptions: {},
    installMenu: (items) =>
      registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true }))),
  };
}
