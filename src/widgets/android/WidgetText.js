import { TextWidget } from 'react-native-android-widget';

import { fontFamilies } from '../../theme/tokens';
import { widgetStyle } from '../widgetStyle';

export default function WidgetText({ text, variant, color, maxLines = 1, textAlign = 'left' }) {
  const { weight, size } = widgetStyle.textVariants[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // A widget can neither grow nor scroll, so scaled text would push the last deadline out.
      allowFontScaling={false}
      style={{ color, textAlign, fontFamily: fontFamilies[weight], fontSize: size }}
    />
  );
}
