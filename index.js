import { registerRootComponent } from 'expo';

import App from './App';
import { ignoreError } from './src/domain/promises';
import { excludeFilesFromCloudBackup } from './src/services/backupExclusion';
import { createDeviceServices } from './src/services/createDeviceServices';
import { registerWidgetTask } from './src/widgets/registerWidgetTask';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

excludeFilesFromCloudBackup().catch(ignoreError);
registerWidgetTask();
registerRootComponent(Root);
