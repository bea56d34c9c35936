import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import DevApp from './DevApp';

// Each environment is required on its own, because some device services cannot load in a browser.
const environment =
  Platform.OS === 'web'
    ? require('./browser/createBrowserEnvironment').createBrowserEnvironment()
    : require('./createPhoneEnvironment').createPhoneEnvironment();

function DevRoot() {
  return <DevApp environment={environment} />;
}

registerRootComponent(DevRoot);
