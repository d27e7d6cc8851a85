import * as z from 'zod/mini';
import { goalSchema, planSchema, type Session, sessionSchema } from '@/core/plan/schema';
import { createSessionSteps } from '@/core/plan/sessionSteps';
import { expandStepGroups, groupSteps } from '@/core/workout/groupSteps';
import { type WorkoutStep, workoutStepSchema } from '@/core/workout/schema';
import { parseVersionedJson, type VersionedResult } from './parseVersionedJson';
import { type TrainingData, trainingDataSchema } from './trainingData';

// The document that iCloud and the watch receive. Steps are grouped tuples, because a year of
// steps as objects exceeds the size limits of both transports.

const SYNC_DOCUMENT_VERSION = 1;

/** Keeps a damaged `stepCount` from expanding without bound. */
const MAX_GROUP_STEP_COUNT = 1000;

const stepFields = workoutStepSchema.shape;

const packedStepSchema = z.tuple([
  stepFields.type,
  stepFields.measure,
  stepFields.amount,
  stepFields.paceMin,
  stepFields.paceMax,
]);

const packedSessionSchema = z.extend(z.omit(sessionSchema, { planId: true, steps: true }), {
  stepGroups: z
    .array(
      z.object({
        pattern: z.array(packedStepSchema).check(z.minLength(1)),
        stepCount: z.int().check(z.positive(), z.lte(MAX_GROUP_STEP_COUNT)),
      }),
    )
    .check(z.minLength(1)),
});

export const syncDocumentSchema = z.extend(trainingDataSchema, {
  version: z.literal(SYNC_DOCUMENT_VERSION),
  program: z.nullable(
    z.object({
      goal: goalSchema,
      plan: z.extend(planSchema, { sessions: z.array(packedSessionSchema) }),
    }),
  ),
});

type PackedStep = z.infer<typeof packedStepSchema>;
type PackedSession = z.infer<typeof packedSessionSchema>;
export type SyncDocument = z.infer<typeof syncDocumentSchema>;

function packStep({ type, measure, amount, paceMin, paceMax }: WorkoutStep): PackedStep {
  return [type, measure, amount, paceMin, paceMax];
}

function unpackStep([type, measure, amount, paceMin, paceMax]: PackedStep): WorkoutStep {
  return { type, measure, amount, paceMin, paceMax };
}

function packSession({ planId, steps, ...fields }: Session): PackedSession {
  const stepGroups = groupSteps(steps).map((group) => ({
    ...group,
    pattern: group.pattern.map(packStep),
  }));
  return { ...fields, stepGroups };
}

function unpackSession({ stepGroups, ...fields }: PackedSession, planId: string): Session {
  const groups = stepGroups.map((group) => ({ ...group, pattern: group.pattern.map(unpackStep) }));
  return { ...fields, planId, steps: createSessionSteps(fields.id, expandStepGroups(groups)) };
}

export function packTrainingData({ program, ...fields }: TrainingData): SyncDocument {
  const document = { version: SYNC_DOCUMENT_VERSION, ...fields } as const;
  if (program === null) return { ...document, program };
  const { goal, plan } = program;
  const sessions = plan.sessions.map(packSession);
  return { ...document, program: { goal, plan: { ...plan, sessions } } };
}

export function unpackTrainingData({ version, program, ...fields }: SyncDocument): TrainingData {
  if (program === null) return { ...fields, program };
  const { goal, plan } = program;
  const sessions = plan.sessions.map((session) => unpackSession(session, plan.id));
  return { ...fields, program: { goal, plan: { ...plan, sessions } } };
}

export function parseSyncDocument(text: string): VersionedResult<SyncDocument> {
  return parseVersionedJson(text, syncDocumentSchema, SYNC_DOCUMENT_VERSION);
}
