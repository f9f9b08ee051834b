import { z } from 'zod';

/** These repeat the widgets' names in app.config.ts. */
export const WIDGET_NAMES = ['TodayOrders', 'TodaySales'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

// Absent text is empty and never null, which iOS cannot store in UserDefaults.
const widgetContentSchema = z.object({
  title: z.string(),
  day: z.string(),
  /** The order count, or one amount per currency. */
  figures: z.array(z.string()),
  /** What the figures leave out. */
  note: z.string(),
  status: z.string(),
  /** The time of day of the last update, for sizes with no room for `status`. */
  time: z.string(),
});

export const widgetSnapshotSchema = z.array(
  z.object({
    startMs: z.number(),
    contents: z.record(z.enum(WIDGET_NAMES), widgetContentSchema),
  }),
);

export type WidgetContent = z.infer<typeof widgetContentSchema>;

/** The formatted text of every widget, now and after each coming midnight. */
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export type WidgetPublisher = {
  /** Stores `snapshot` where the widgets can read it while the app is closed, and redraws them. */
  publish: (snapshot: WidgetSnapshot) => Promise<void>;
};
