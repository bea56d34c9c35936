import { FlexWidget } from 'react-native-android-widget';

/** A tappable area. The widget is drawn as a bitmap, so TalkBack reads only `label`. */
export default function WidgetLink({ url, label, style, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={style}
    >
      {children}
    </FlexWidget>
  );
}
