import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type PaceProfile } from '@/core/pace/schema';
import { reopenSessionOfRun } from '@/core/plan/editSession';
import { getBlockIndex } from '@/core/plan/phases';
import { type Plan } from '@/core/plan/schema';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { getEditEpochMs } from './editTimes';
import { mergeSessions, type SessionVersion } from './mergeSessions';
import { orderByPrecedence, serializeCanonically } from './precedence';
import { type TrainingData, trainingDataSchema } from './trainingData';

const fieldSchemas = trainingDataSchema.shape;

/** The later plan or deletion is first. Of two copies of one plan, the more advanced one is. */
function orderByProgram(left: TrainingData, right: TrainingData): TrainingData[] {
  return orderByPrecedence(left, right, [
    ({ editTimes }) => getEditEpochMs(editTimes.program),
    ({ program }) => program?.plan.id ?? '',
    ({ program }) => program?.plan.endDate ?? '',
    ({ program }) => program?.plan.version ?? 0,
    ({ program }) => serializeCanonically(fieldSchemas.program, program),
  ]);
}

function orderBySettings(left: TrainingData, right: TrainingData): TrainingData[] {
  return orderByPrecedence(left, right, [
    ({ editTimes }) => getEditEpochMs(editTimes.settings),
    // The default units of a new device must not replace the ones that the runner trains with.
    ({ editTimes }) => editTimes.program !== null,
    ({ settings }) => serializeCanonically(fieldSchemas.settings, settings),
  ]);
}

function orderByPaceProfile(left: TrainingData, right: TrainingData): TrainingData[] {
  return orderByPrecedence(left, right, [
    ({ paceProfile }) => getEditEpochMs(paceProfile?.updatedAt),
    ({ paceProfile }) => serializeCanonically(fieldSchemas.paceProfile, paceProfile),
  ]);
}

function listSessionVersions(
  { program, editTimes }: TrainingData,
  deletedRunIds: string[],
): SessionVersion[] {
  if (program === null) return [];
  const { sessions } = deletedRunIds.reduce(reopenSessionOfRun, program.plan);
  return sessions.map((session) => ({ session, editTime: editTimes.sessions[session.id] }));
}

/** Lists the sessions of `secondary` that belong in `plan`. */
function listMergeableSessions(
  plan: Plan,
  secondary: TrainingData,
  deletedRunIds: string[],
): SessionVersion[] {
  const secondaryPlan = secondary.program?.plan;
  if (secondaryPlan?.goalId !== plan.goalId) return [];
  // A habit plan has dropped the blocks before its first session.
  const firstBlockIndex = getBlockIndex(plan.sessions[0]?.weekIndex ?? 0);
  const isRebuilt = secondaryPlan.id !== plan.id;
  return listSessionVersions(secondary, deletedRunIds)
    .filter(({ session }) => getBlockIndex(session.weekIndex) >= firstBlockIndex)
    .filter(({ session }) => !isRebuilt || session.status === 'done');
}

/** Starts at the profile's date, because two devices can disagree about today's. */
function applyPaceProfile(plan: Plan, profile: PaceProfile | null): Plan {
  if (profile === null) return plan;
  return updatePlanPaces(plan, profile.fiveKSeconds, getLocalDate(profile.updatedAt));
}

function getHighestVersion(plan: Plan, { program }: TrainingData): number {
  return program?.plan.id === plan.id ? Math.max(plan.version, program.plan.version) : plan.version;
}

/** Merges the sessions of `secondary` into `merged`, whose other parts are merged already. */
function mergePlan(merged: TrainingData, secondary: TrainingData): TrainingData {
  const { program, paceProfile, deletedRunIds } = merged;
  if (program === null) return merged;
  const versions = mergeSessions(
    listSessionVersions(merged, deletedRunIds),
    listMergeableSessions(program.plan, secondary, deletedRunIds),
  );
  const sessions = versions.map(({ session }) => ({ ...session, planId: program.plan.id }));
  const plan = applyPaceProfile({ ...program.plan, sessions }, paceProfile);
  const isChanged = !isEqual(plan, program.plan);
  const version = getHighestVersion(plan, secondary) + (isChanged ? 1 : 0);
  const sessionEditTimes = Object.fromEntries(
    versions.flatMap(({ session, editTime }) => (editTime ? [[session.id, editTime]] : [])),
  );
  return {
    ...merged,
    program: { ...program, plan: { ...plan, version } },
    editTimes: { ...merged.editTimes, sessions: sessionEditTimes },
  };
}

/**
 * Combines the data of two devices. The order of the arguments has no effect, and merging the
 * result with either argument changes nothing, so all devices reach the same data and stop pushing.
 */
export function mergeTrainingData(left: TrainingData, right: TrainingData): TrainingData {
  const [primary, secondary] = orderByProgram(left, right);
  const [settingsSource] = orderBySettings(left, right);
  const [{ paceProfile }] = orderByPaceProfile(left, right);
  const merged = {
    program: primary.program,
    paceProfile,
    settings: settingsSource.settings,
    deletedRunIds: union(left.deletedRunIds, right.deletedRunIds).sort(),
    editTimes: { ...primary.editTimes, settings: settingsSource.editTimes.settings },
  };
  return mergePlan(merged, secondary);
}
