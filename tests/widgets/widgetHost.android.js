// Replaces the native side of react-native-android-widget. Import it before the code under test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { WIDGET_NAMES } from '../../src/widgets/widgetNames';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_NAMES_BY_SIZE = { small: WIDGET_NAMES.items, medium: WIDGET_NAMES.overview };

const drawnTrees = new Map();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: (trees, widgetName) => drawnTrees.set(widgetName, trees),
};

export async function resetWidgets() {
  drawnTrees.clear();
  await AsyncStorage.clear();
}

/** Sets the clock to `date` and runs the periodic update, as Android does without the app. */
export async function advanceClock(date) {
  jest.setSystemTime(date);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  for (const widgetName of Object.values(WIDGET_NAMES)) {
    await getTask()({ widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE' });
  }
}

export function failNextWrite(error) {
  AsyncStorage.setItem.mockRejectedValueOnce(error);
}

function flattenTree(node) {
  return [node, ...node.children.flatMap(flattenTree)];
}

export function readWidget(size, colorScheme = 'light') {
  const root = drawnTrees.get(WIDGET_NAMES_BY_SIZE[size])[colorScheme];
  const allProps = flattenTree(root).map(({ props }) => props);
  const textProps = allProps.filter((props) => 'text' in props);
  const linkProps = allProps.filter(({ clickAction }) => clickAction === 'OPEN_URI');
  const [rootUrl, ...linkUrls] = linkProps.map(({ clickActionData }) => clickActionData.uri);
  return {
    texts: textProps.map(({ text }) => text),
    textStyles: Object.fromEntries(
      textProps.map(({ text, color, maxLines }) => [text, { color, maxLines }]),
    ),
    backgroundColor: root.props.backgroundColor,
    rootUrl,
    linkUrls,
    linkLabels: linkProps.map(({ accessibilityLabel }) => accessibilityLabel),
  };
}
