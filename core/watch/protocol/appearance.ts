import * as z from 'zod/mini';
import { workoutKindSchema } from '@/core/workout/schema';

// Each host maps these names to its own symbols and colors. A workout kind has one of each.

export const iconSchema = z.enum([
  ...workoutKindSchema.options,
  'play',
  'pause',
  'next',
  'close',
  'speaker',
  'minus',
  'plus',
  'up',
  'down',
  'indoor',
  'location',
  'heart',
  'phone',
  'calendar',
  'rest',
  'done',
  'warning',
  'trash',
]);

export const tintSchema = z.enum([
  ...workoutKindSchema.options,
  'accent',
  'warning',
  'danger',
  'yellow',
  'blue',
  'text',
  'muted',
]);

export type Icon = z.infer<typeof iconSchema>;
export type Tint = z.infer<typeof tintSchema>;
