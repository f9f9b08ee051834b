import { describeWidgetContent } from '../../src/widgets/widgetContent';
import type { WidgetPublisher } from '../../src/widgets/widgetPublisher';
import { postToSimulator } from './simulatorConnection';

/** A browser has no widgets, so the simulator's control panel shows their text. */
export function createBrowserWidgetPublisher(): WidgetPublisher {
  return {
    publish: async (snapshot) => {
      const entries = snapshot.map(({ startMs, contents }) => ({
        startMs,
        lines: Object.values(contents).map(describeWidgetContent),
      }));
      await postToSimulator('widgets', { entries });
    },
  };
}
