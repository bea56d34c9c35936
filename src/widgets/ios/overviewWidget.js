import { HStack, Image, Link, Rectangle, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES } from '../widgetNames';

// Babel serialises a 'widget' function to a string that the extension evaluates on its own. It can
// use only its arguments and @expo/ui, which is why its components are declared inside it.
function OverviewLayout({ content, style }, environment) {
  'widget';

  // WidgetKit renders its placeholder without props.
  if (!content) return <VStack modifiers={[containerBackground('clear', 'widget')]} />;

  const POSTSCRIPT_NAMES = {
    medium: 'Manrope-Medium',
    bold: 'Manrope-Bold',
    extraBold: 'Manrope-ExtraBold',
  };
  const { palettes, spacing, textVariants, tile } = style;
  const colors = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const showsDeadlines = environment.widgetFamily === 'systemMedium';

  // A tinted home screen draws all opaque colours alike, which would hide text on a fill.
  function createFill(color, shape) {
    return background(environment.widgetRenderingMode === 'fullColor' ? color : 'clear', shape);
  }

  function WidgetText({ text, variant, color, maxLines = 1, alignment = 'leading' }) {
    const { weight, size } = textVariants[variant];
    const modifiers = [
      font({ family: POSTSCRIPT_NAMES[weight], size }),
      foregroundStyle(color),
      lineLimit(maxLines),
      minimumScaleFactor(0.8),
      multilineTextAlignment(alignment),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function WidgetIcon({ name, size, color }) {
    return (
      <Image systemName={name} size={size} color={color} modifiers={[accessibilityHidden()]} />
    );
  }

  function Column({ alignment = 'leading', gap = 0, children }) {
    return (
      <VStack
        alignment={alignment}
        spacing={gap}
        modifiers={[frame({ maxWidth: Infinity, alignment })]}
      >
        {children}
      </VStack>
    );
  }

  function MissingChip() {
    const modifiers = [
      padding({ horizontal: spacing.sm, vertical: spacing.xs }),
      createFill(colors.dangerFill, shapes.capsule()),
    ];
    return (
      <Link destination={content.urls.missingItems} modifiers={[padding({ top: spacing.sm })]}>
        <HStack spacing={spacing.xs} modifiers={modifiers}>
          <WidgetIcon name="exclamationmark.circle.fill" size={13} color={colors.danger} />
          <WidgetText text={content.missingLabel} variant="status" color={colors.danger} />
        </HStack>
      </Link>
    );
  }

  function ItemColumn() {
    return (
      <Column>
        <WidgetText text={content.appName} variant="captionStrong" color={colors.primary} />
        <Link destination={content.urls.openItems}>
          <Column>
            <WidgetText text={content.openCountText} variant="count" color={colors.text} />
            <WidgetText text={content.openLabel} variant="caption" color={colors.textMuted} />
          </Column>
        </Link>
        {content.hasMissingItems && <MissingChip />}
      </Column>
    );
  }

  function NoItemsColumn() {
    const tileModifiers = [
      frame({ width: tile.size, height: tile.size }),
      createFill(colors.successFill, shapes.roundedRectangle({ cornerRadius: tile.radius })),
    ];
    return (
      <Column alignment="center" gap={spacing.sm}>
        <VStack modifiers={tileModifiers}>
          <WidgetIcon name="checkmark" size={22} color={colors.success} />
        </VStack>
        <WidgetText
          text={content.noItemsLabel}
          variant="message"
          color={colors.text}
          maxLines={2}
          alignment="center"
        />
      </Column>
    );
  }

  function DeadlineColumn() {
    const { deadlines, noDeadlinesLabel, urls } = content;
    return (
      <Link destination={urls.documents}>
        <Column gap={6}>
          {deadlines.length === 0 && (
            <WidgetText text={noDeadlinesLabel} variant="caption" color={colors.textMuted} />
          )}
          {deadlines.map(({ title, label, colorName }, index) => (
            <Column key={index}>
              <WidgetText text={title} variant="title" color={colors.text} />
              <WidgetText text={label} variant="status" color={colors[colorName]} />
            </Column>
          ))}
        </Column>
      </Link>
    );
  }

  return (
    <HStack
      spacing={spacing.md}
      modifiers={[
        padding({ horizontal: spacing.lg, vertical: spacing.md }),
        // A widget can neither grow nor scroll, so larger text would push the last deadline out.
        dynamicTypeSize({ max: 'xLarge' }),
        containerBackground(colors.surface, 'widget'),
        // Before iOS 17 a small widget ignores Link and opens only this URL.
        widgetURL(showsDeadlines ? content.urls.cockpit : content.urls.summary),
      ]}
    >
      {content.hasItems ? <ItemColumn /> : <NoItemsColumn />}
      {showsDeadlines && (
        <Rectangle modifiers={[foregroundStyle(colors.border), frame({ width: 1 })]} />
      )}
      {showsDeadlines && <DeadlineColumn />}
    </HStack>
  );
}

export const overviewWidget = createWidget(WIDGET_NAMES.overview, OverviewLayout);
