// Replaces the native side of expo-widgets. Import it before the code under test.
import { renderLayout } from './iosWidgetRuntime';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };

let layoutSource;
let timeline = [];

// UserDefaults raises an exception for a value that is not a property list.
function assertPropertyList(value) {
  if (value === null || value === undefined) throw new Error(`Timeline contains ${value}`);
  if (typeof value === 'object') Object.values(value).forEach(assertPropertyList);
}

const storeTimeline = jest.fn((entries) => {
  assertPropertyList(entries);
  timeline = entries;
});

globalThis.expo.modules.ExpoWidgets = {
  Widget: jest.fn((name, layout) => {
    layoutSource = layout;
    return { updateTimeline: storeTimeline };
  }),
};

export async function resetWidgets() {
  timeline = [];
}

/** Sets the clock to `date`. WidgetKit then shows the last timeline entry that has begun. */
export async function advanceClock(date) {
  jest.setSystemTime(date);
}

export function failNextWrite(error) {
  storeTimeline.mockImplementationOnce(() => {
    throw error;
  });
}

function flattenTree(node) {
  const children = [node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(flattenTree)];
}

function findModifier({ modifiers }, type) {
  return modifiers?.find(({ $type }) => $type === type);
}

function getTextStyle(props) {
  return {
    color: findModifier(props, 'foregroundStyle').style.color,
    maxLines: findModifier(props, 'lineLimit').limit,
  };
}

export function readWidget(size, colorScheme = 'light', widgetRenderingMode = 'fullColor') {
  const entry = timeline.findLast(({ timestamp }) => timestamp <= Date.now());
  const environment = { widgetFamily: WIDGET_FAMILIES[size], colorScheme, widgetRenderingMode };
  const root = renderLayout(layoutSource, entry?.props ?? {}, environment);
  const allProps = flattenTree(root).map(({ props }) => props);
  const textProps = allProps.filter((props) => 'text' in props);
  return {
    texts: textProps.map(({ text }) => text),
    textStyles: Object.fromEntries(textProps.map((props) => [props.text, getTextStyle(props)])),
    backgroundColor: findModifier(root.props, 'containerBackground').style.color,
    rootUrl: findModifier(root.props, 'widgetURL')?.url,
    linkUrls: allProps.flatMap(({ destination }) => destination ?? []),
    fillColors: allProps.flatMap((props) => findModifier(props, 'background')?.style.color ?? []),
  };
}
