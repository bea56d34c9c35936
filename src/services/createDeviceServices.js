import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBillingService } from './billing/createBillingService';
import { datePickerService } from './datePicker';
import { deviceService } from './device';
import { fileService } from './files';
import { createNotificationService } from './notifications';
import { photoService } from './photos';
import { recoveryFileService } from './recoveryFile';
import { sharingService } from './sharing';
import { createWidgetService } from './widgets';

export function createDeviceServices() {
  return {
    billing: createBillingService({ storage: AsyncStorage }),
    datePicker: datePickerService,
    device: deviceService,
    files: fileService,
    notifications: createNotificationService(),
    photos: photoService,
    recoveryFile: recoveryFileService,
    sharing: sharingService,
    storage: AsyncStorage,
    widgets: createWidgetService(),
  };
}
