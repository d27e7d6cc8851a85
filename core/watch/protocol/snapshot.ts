import * as z from 'zod/mini';
import { calendarDateSchema } from '@/core/calendar/calendarDate';
import { profileBarSchema } from '@/core/workout/intensityProfile';
import { iconSchema, tintSchema } from './appearance';

const snapshotEntrySchema = z.object({
  icon: iconSchema,
  tint: tintSchema,
  /** Under the icon: "7.1", "Rest" or "Done". */
  circularText: z.string(),
  /** Along the bezel: "7.1 km". */
  cornerText: z.string(),
  /** "4 × 800 m · 7.1 km". */
  inlineText: z.string(),
  rectangular: z.object({
    /** "TODAY · 7.1 KM". */
    overline: z.string(),
    title: z.string(),
    /** Null when `profile` has bars, which are drawn in its position. */
    detail: z.nullable(z.string()),
    profile: z.array(profileBarSchema),
  }),
  accessibilityLabel: z.string(),
  siriAnswer: z.string(),
  /** True when the Smart Stack should suggest the widget on this day. */
  isRelevant: z.boolean(),
});

/** What the widget and Siri present. They read `entriesByDate[localDate] ?? fallbackEntry`. */
export const scheduleSnapshotSchema = z.object({
  entriesByDate: z.record(calendarDateSchema, snapshotEntrySchema),
  fallbackEntry: snapshotEntrySchema,
});

export type SnapshotEntry = z.infer<typeof snapshotEntrySchema>;
export type ScheduleSnapshot = z.infer<typeof scheduleSnapshotSchema>;
