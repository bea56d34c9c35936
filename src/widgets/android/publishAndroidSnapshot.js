import { requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES } from '../widgetNames';
import { renderAndroidWidget } from './renderAndroidWidget';
import { saveSnapshot } from './snapshotStorage';

export async function publishAndroidSnapshot(snapshot) {
  await saveSnapshot(snapshot);
  for (const widgetName of Object.values(WIDGET_NAMES)) {
    // requestWidgetUpdate does not await renderWidget, so an error thrown in that callback would
    // not reach the caller.
    const layouts = renderAndroidWidget(widgetName, snapshot, new Date());
    await requestWidgetUpdate({ widgetName, renderWidget: () => layouts });
  }
}
