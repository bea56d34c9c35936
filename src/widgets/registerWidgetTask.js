import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndroidWidget } from './android/renderAndroidWidget';
import { loadSnapshot } from './android/snapshotStorage';

/** Registers the headless task that Android runs to draw a widget while the app is closed. */
export function registerWidgetTask() {
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);
}

async function handleWidgetTask({ widgetInfo, renderWidget }) {
  renderWidget(renderAndroidWidget(widgetInfo.widgetName, await loadSnapshot(), new Date()));
}
