import { AccessoryWidgetBackground, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';
import type { WidgetColors } from './widgetColors';
import type { WidgetContent } from './widgetPublisher';

/** WidgetKit renders its placeholder with none of these. */
export type IosTodayWidgetProps = {
  url?: string;
  colorsByScheme?: Record<'light' | 'dark', WidgetColors>;
  contentByFamily?: Partial<Record<WidgetFamily, WidgetContent>>;
};

/**
 * The `widget` directive turns this function into source text, which the widget extension
 * evaluates. It can use only its arguments and @expo/ui, and no syntax that needs a Babel helper.
 */
export default function IosTodayWidget(props: IosTodayWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const content = props.contentByFamily?.[family];
  if (!content || !props.colorsByScheme || !props.url) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const colors = props.colorsByScheme[environment.colorScheme ?? 'light'];
  const isLockScreen = family.startsWith('accessory');
  const rootModifiers = [
    containerBackground(isLockScreen ? 'clear' : colors.background, 'widget'),
    widgetURL(props.url),
  ];
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  const renderCaption = (text: string, color: string) =>
    text !== '' && (
      <Text
        modifiers={[
          font({ size: 11, weight: 'bold' }),
          // The Lock Screen tints by brightness, so any colour but white would fade.
          foregroundStyle(isLockScreen ? colors.figure : color),
          lineLimit(1),
          minimumScaleFactor(0.5),
        ]}
      >
        {text}
      </Text>
    );

  const renderFigures = (figures: string[], size: number) => (
    <VStack alignment="leading" spacing={0} modifiers={[privacySensitive(true)]}>
      {figures.map((figure) => (
        <Text
          key={figure}
          modifiers={[
            font({ size, weight: 'black' }),
            foregroundStyle(colors.figure),
            lineLimit(1),
            minimumScaleFactor(0.2),
          ]}
        >
          {figure}
        </Text>
      ))}
    </VStack>
  );

  if (family === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ horizontal: 12, vertical: 6 })]}>
          {renderCaption(content.day, colors.caption)}
          {renderFigures(content.figures, 22)}
          {renderCaption(content.time, colors.caption)}
        </VStack>
      </ZStack>
    );
  }

  const header = (
    <HStack spacing={0}>
      {renderCaption(content.title.toUpperCase(), colors.title)}
      <Spacer minLength={4} />
      {renderCaption(content.day, colors.caption)}
    </HStack>
  );

  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillFrame].concat(rootModifiers)}>
        {header}
        {renderFigures(content.figures, 28 / content.figures.length)}
        <HStack spacing={0}>
          {renderCaption(content.note ? content.time : content.status, colors.caption)}
          <Spacer minLength={4} />
          {renderCaption(content.note, colors.note)}
        </HStack>
      </VStack>
    );
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const cardModifiers = environment.widgetContentMargins
    ? [fillFrame]
    : [padding({ all: 16 }), fillFrame, background(colors.background)];
  const rowCount = Math.min(content.figures.length, 3);
  const figureSize = Math.min(48, 57 / rowCount);
  return (
    <VStack alignment="leading" spacing={0} modifiers={cardModifiers.concat(rootModifiers)}>
      {header}
      <Spacer minLength={0} />
      <HStack alignment="top" spacing={24}>
        {renderFigures(content.figures.slice(0, rowCount), figureSize)}
        {content.figures.length > rowCount &&
          renderFigures(content.figures.slice(rowCount), figureSize)}
      </HStack>
      <Spacer minLength={0} />
      {renderCaption(content.note, colors.note)}
      {renderCaption(content.status, colors.caption)}
    </VStack>
  );
}
