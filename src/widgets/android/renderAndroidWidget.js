import { buildWidgetContent } from '../buildWidgetContent';
import { WIDGET_NAMES } from '../widgetNames';
import { widgetStyle } from '../widgetStyle';
import WidgetCard from './WidgetCard';

/** Returns the light and the dark layout; the launcher shows the one for the system appearance. */
export function renderAndroidWidget(widgetName, snapshot, today) {
  const props = {
    content: buildWidgetContent(snapshot, today),
    showsDeadlines: widgetName === WIDGET_NAMES.overview,
  };
  return {
    light: <WidgetCard {...props} colors={widgetStyle.palettes.light} />,
    dark: <WidgetCard {...props} colors={widgetStyle.palettes.dark} />,
  };
}
