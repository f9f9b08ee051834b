import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { buildTodayTimeline, findDueEntry } from '../../core/todayTimeline';
import { getNowMs } from '../services/deviceServices';
import { KEY_PREFIX, readStoredValue, writeStoredValues } from '../services/figures/storedValues';
import AndroidTodayWidget from './AndroidTodayWidget';
import { WIDGET_COLORS } from './widgetColors';
import { formatWidgetSnapshot } from './widgetContent';
import {
  WIDGET_NAMES,
  widgetSnapshotSchema,
  type WidgetName,
  type WidgetPublisher,
  type WidgetSnapshot,
} from './widgetPublisher';

const SNAPSHOT_KEY = `${KEY_PREFIX}:widgetSnapshot`;

function renderDueEntry(snapshot: WidgetSnapshot, widgetInfo: WidgetInfo): WidgetRepresentation {
  const { widgetName, width, height } = widgetInfo;
  const content = findDueEntry(snapshot, getNowMs())?.contents[widgetName as WidgetName];
  if (!content) throw new RangeError(`snapshot has no content for widget ${widgetName}`);

  const props = { content, width, height };
  return {
    light: <AndroidTodayWidget {...props} colors={WIDGET_COLORS.light} />,
    dark: <AndroidTodayWidget {...props} colors={WIDGET_COLORS.dark} />,
  };
}

/** Android runs this without the app's screens: on adding or resizing, and every 30 minutes. */
async function handleWidgetTask({ widgetInfo, renderWidget }: WidgetTaskHandlerProps) {
  const storedSnapshot = await readStoredValue(SNAPSHOT_KEY, widgetSnapshotSchema);
  const snapshot = storedSnapshot ?? formatWidgetSnapshot(buildTodayTimeline([], getNowMs()));
  renderWidget(renderDueEntry(snapshot, widgetInfo));
}

export function createAndroidWidgetPublisher(): WidgetPublisher {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    publish: async (snapshot) => {
      await writeStoredValues([[SNAPSHOT_KEY, snapshot]]);
      const renderWidget = (widgetInfo: WidgetInfo) => renderDueEntry(snapshot, widgetInfo);
      await Promise.all(
        WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
      );
    },
  };
}
