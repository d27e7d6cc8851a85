import * as z from 'zod/mini';
import { profileBarSchema } from '@/core/workout/intensityProfile';
import { iconSchema, tintSchema } from './appearance';
import { actionSchema } from './events';

const fractionSchema = z.number().check(z.gte(0), z.lte(1));

const buttonSchema = z.object({
  /** Also the VoiceOver label. */
  title: z.string(),
  icon: z.nullable(iconSchema),
  tint: tintSchema,
  /** A prominent button is filled with its tint. */
  isProminent: z.boolean(),
  action: actionSchema,
});

const metricSchema = z.object({
  value: z.string(),
  /** Drawn small after the value. It can be empty. */
  unit: z.string(),
  accessibilityLabel: z.string(),
});

const noticeSchema = z.object({ icon: z.nullable(iconSchema), tint: tintSchema, text: z.string() });

const cardSchema = z.object({
  icon: iconSchema,
  tint: tintSchema,
  title: z.string(),
  detail: z.string(),
  /** Empty when the card shows no workout. The icon is drawn only then. */
  profile: z.array(profileBarSchema),
  accessibilityLabel: z.string(),
});

/** A scrolling page that draws its fields from top to bottom. */
const homeViewSchema = z.object({
  type: z.literal('home'),
  state: z.enum(['noPlan', 'workout', 'rest', 'done', 'quickStart', 'phoneRequest']),
  title: z.string(),
  card: cardSchema,
  buttons: z.array(buttonSchema),
  purpose: z.nullable(z.string()),
  notices: z.array(noticeSchema),
  quickStart: z.nullable(z.object({ title: z.string(), buttons: z.array(buttonSchema) })),
});

const promptViewSchema = z.object({
  type: z.literal('prompt'),
  state: z.enum([
    'loading',
    'permissions',
    'findingGps',
    'endConfirmation',
    'discardConfirmation',
    'recovery',
    'saving',
  ]),
  /** Null while the engine waits: the host draws an activity indicator instead. */
  icon: z.nullable(iconSchema),
  tint: tintSchema,
  title: z.string(),
  message: z.nullable(z.string()),
  buttons: z.array(buttonSchema),
});

const countdownViewSchema = z.object({
  type: z.literal('countdown'),
  title: z.string(),
  tint: tintSchema,
  countText: z.string(),
  remainingFraction: fractionSchema,
  cancelButton: buttonSchema,
});

/** A horizontal scale from slow (0) to fast (1). */
const gaugeSchema = z.object({
  rangeStart: fractionSchema,
  rangeEnd: fractionSchema,
  /** Null when there is no pace. */
  position: z.nullable(fractionSchema),
  rangeText: z.string(),
  accessibilityLabel: z.string(),
});

const liveViewSchema = z.object({
  type: z.literal('live'),
  state: z.enum([
    'onPace',
    'slow',
    'fast',
    'noTarget',
    'noPace',
    'gpsLost',
    'paused',
    'stepsComplete',
  ]),
  /** The current step: "Run 2 of 4". */
  title: z.string(),
  /** Colors the title and the progress bar. */
  tint: tintSchema,
  remaining: metricSchema,
  stepFraction: fractionSchema,
  pace: metricSchema,
  /** Its tint also colors the pace. */
  status: noticeSchema,
  /** Null when the step has no target. */
  gauge: z.nullable(gaugeSchema),
  distance: metricSchema,
  heartRate: metricSchema,
  elapsed: metricSchema,
  /** The grid on the controls page, two to a row. */
  controls: z.array(buttonSchema),
});

const summaryViewSchema = z.object({
  type: z.literal('summary'),
  title: z.string(),
  distance: metricSchema,
  elapsed: metricSchema,
  pace: metricSchema,
  heartRate: z.nullable(metricSchema),
  effort: z.object({
    title: z.string(),
    value: z.string(),
    tint: tintSchema,
    accessibilityLabel: z.string(),
    decreaseButton: buttonSchema,
    increaseButton: buttonSchema,
  }),
  buttons: z.array(buttonSchema),
});

export const viewSchema = z.discriminatedUnion('type', [
  homeViewSchema,
  promptViewSchema,
  countdownViewSchema,
  liveViewSchema,
  summaryViewSchema,
]);

export type Button = z.infer<typeof buttonSchema>;
export type Metric = z.infer<typeof metricSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type Card = z.infer<typeof cardSchema>;
export type HomeView = z.infer<typeof homeViewSchema>;
export type PromptView = z.infer<typeof promptViewSchema>;
export type CountdownView = z.infer<typeof countdownViewSchema>;
export type LiveView = z.infer<typeof liveViewSchema>;
export type SummaryView = z.infer<typeof summaryViewSchema>;
export type WatchView = z.infer<typeof viewSchema>;
