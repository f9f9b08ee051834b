import { createWidget } from 'expo-widgets';
import { TODAY_URL } from '../../core/appLinks';
import IosTodayWidget, { type IosTodayWidgetProps } from './IosTodayWidget';
import { WIDGET_COLORS } from './widgetColors';
import { limitFigures } from './widgetContent';
import { WIDGET_NAMES, type WidgetContent, type WidgetPublisher } from './widgetPublisher';

function getWidgetProps(content: WidgetContent): IosTodayWidgetProps {
  return {
    url: TODAY_URL,
    colorsByScheme: WIDGET_COLORS,
    contentByFamily: {
      accessoryCircular: limitFigures(content, 1),
      accessoryRectangular: limitFigures(content, 2),
      systemSmall: limitFigures(content, 3),
      systemMedium: limitFigures(content, 6),
    },
  };
}

/** WidgetKit keeps the timeline in the app group, and shows each entry at its date. */
export function createIosWidgetPublisher(): WidgetPublisher {
  return {
    publish: async (snapshot) => {
      for (const widgetName of WIDGET_NAMES) {
        createWidget(widgetName, IosTodayWidget).updateTimeline(
          snapshot.map(({ startMs, contents }) => ({
            date: new Date(startMs),
            props: getWidgetProps(contents[widgetName]),
          })),
        );
      }
    },
  };
}
