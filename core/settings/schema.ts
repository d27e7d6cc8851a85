import * as z from 'zod/mini';
import { timeOfDaySchema } from '@/core/calendar/timestamp';
import { UNITS, type Units } from '@/core/format/units';

const cueSettingsSchema = z.object({
  stepChange: z.boolean(),
  stepWarning: z.boolean(),
  halfway: z.boolean(),
  split: z.boolean(),
  /** "Speed up", "ease off" and "back on pace". */
  drift: z.boolean(),
});

export const settingsSchema = z.object({
  areRemindersEnabled: z.boolean(),
  reminderTime: timeOfDaySchema,
  units: z.enum(UNITS),
  cues: cueSettingsSchema,
});

export type CueSettings = z.infer<typeof cueSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(units: Units): Settings {
  return {
    areRemindersEnabled: true,
    reminderTime: '07:00',
    units,
    cues: { stepChange: true, stepWarning: true, halfway: true, split: true, drift: true },
  };
}
