import { buildTimeline } from './buildTimeline';

export async function publishIosSnapshot(snapshot) {
  // Required on first use: importing @expo/ui/swift-ui looks up views that exist only on iOS.
  const { overviewWidget } = require('./overviewWidget');
  overviewWidget.updateTimeline(buildTimeline(snapshot, new Date()));
}
