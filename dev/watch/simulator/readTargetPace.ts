import { getMiddlePace, getPaceRange } from '@/core/pace/paceZones';
import { parseCheckpoint } from '@/core/watch/storage/checkpoint';
import { CHECKPOINT_FILE_NAME } from '@/core/watch/storage/fileNames';
import { getStepTarget } from '@/core/workout/targets';

const RECOVERY_TO_EASY_PACE_RATIO = 1.15;

/**
 * Returns the pace in seconds per kilometer that suits the current step, or null without one.
 * A view model holds only text, so the step comes from the checkpoint in the watch's `files`.
 */
export function readTargetPace(files: Map<string, string>): number | null {
  const checkpointText = files.get(CHECKPOINT_FILE_NAME);
  if (checkpointText === undefined) return null;
  const { setup, progress } = parseCheckpoint(checkpointText).run;
  const { workout, fiveKSeconds } = setup;
  const step = workout.steps.at(progress.stepIndex);
  if (!step) return null;

  const isHardByFeel = step.type === 'run' && ['fartlek', 'trial'].includes(workout.kind);
  const zone = isHardByFeel ? 'intervals' : 'easy';
  const pace = getMiddlePace(getStepTarget(step) ?? getPaceRange(zone, fiveKSeconds));
  return step.type === 'recover' ? pace * RECOVERY_TO_EASY_PACE_RATIO : pace;
}
