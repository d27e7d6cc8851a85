import { getMiddlePace, getPaceRange } from '@/core/pace/paceZones';
import { type ActiveRun } from '@/core/watch/run/activeRun';
import { parseCheckpoint } from '@/core/watch/storage/checkpoint';
import { CHECKPOINT_FILE_NAME } from '@/core/watch/storage/fileNames';
import { getStepTarget } from '@/core/workout/targets';

// A view model holds only text, so the numbers of a run come from its checkpoint on the watch's
// disk. The engine writes one before each cue.

const RECOVERY_TO_EASY_PACE_RATIO = 1.15;

export function readActiveRun(files: Map<string, string>): ActiveRun | null {
  const text = files.get(CHECKPOINT_FILE_NAME);
  return text === undefined ? null : parseCheckpoint(text).run;
}

/** Returns the seconds per kilometer that suit the current step, or null when there is no step. */
export function readTargetPace(files: Map<string, string>): number | null {
  const run = readActiveRun(files);
  const step = run?.setup.workout.steps.at(run.progress.stepIndex);
  if (!run || !step) return null;

  const { workout, fiveKSeconds } = run.setup;
  const isHardByFeel = step.type === 'run' && ['fartlek', 'trial'].includes(workout.kind);
  const zone = isHardByFeel ? 'intervals' : 'easy';
  const pace = getMiddlePace(getStepTarget(step) ?? getPaceRange(zone, fiveKSeconds));
  return step.type === 'recover' ? pace * RECOVERY_TO_EASY_PACE_RATIO : pace;
}
