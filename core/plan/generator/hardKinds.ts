import { type GoalType } from '@/core/plan/schema';
import { MIN_LEVELS } from './experience';
import { type Runner } from './runner';
import { type WeekOutline } from './weekOutline';

export type HardKind = keyof typeof MIN_LEVELS;

/** The main hard session by week of the block. Short races favor intervals, long ones tempo. */
const BUILD_ROTATIONS: Record<GoalType, HardKind[]> = {
  habit: ['fartlek', 'tempo', 'intervals', 'fartlek'],
  '5k': ['intervals', 'tempo', 'intervals', 'tempo'],
  '10k': ['intervals', 'tempo', 'intervals', 'tempo'],
  half: ['tempo', 'intervals', 'tempo', 'tempo'],
  marathon: ['tempo', 'intervals', 'tempo', 'tempo'],
};
const BASE_ROTATION: HardKind[] = ['fartlek', 'fartlek', 'tempo', 'fartlek'];

const SECOND_KINDS: Record<HardKind, HardKind> = {
  fartlek: 'tempo',
  tempo: 'intervals',
  intervals: 'tempo',
};

/** Two hard sessions a week need the endurance of a long run of this duration. */
const MIN_LONG_RUN_FOR_SECOND_SESSION_S = 45 * 60;

function listCandidateKinds({ goal, speedsMps }: Runner, week: WeekOutline): HardKind[] {
  if (week.load.type === 'cutback') return ['fartlek'];
  const rotation = week.phase === 'base' ? BASE_ROTATION : BUILD_ROTATIONS[goal.type];
  if (week.load.type === 'taper') return [rotation[0]];

  const kind = rotation[week.weekIndex % rotation.length];
  const hasSecondSession =
    goal.type !== 'habit' &&
    week.phase !== 'base' &&
    week.experienceLevel >= MIN_LEVELS.intervals &&
    week.longRunM >= MIN_LONG_RUN_FOR_SECOND_SESSION_S * speedsMps.long;
  return hasSecondSession ? [kind, SECOND_KINDS[kind]] : [kind];
}

/** Lists the kinds for the week's hard slots. A fartlek replaces one that would come too soon. */
export function listHardKinds(runner: Runner, week: WeekOutline): (HardKind | 'trial')[] {
  if (week.hasTrial) return ['trial'];
  if (week.experienceLevel < MIN_LEVELS.fartlek) return [];
  return listCandidateKinds(runner, week).map((kind) =>
    week.experienceLevel >= MIN_LEVELS[kind] ? kind : 'fartlek',
  );
}
