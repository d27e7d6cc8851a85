import { type ReactElement } from 'react';
import { formatPace } from '@/core/format/pace';
import { usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { RUNNER_PACE_RANGE } from '@/dev/state/scenario';
import { colors } from '@/theme/colors';
import { ControlGroup } from './inputs/ControlGroup';
import { ControlRow } from './inputs/ControlRow';
import { SwitchRow } from './inputs/SwitchRow';
import { RecordingRow } from './RecordingRow';

function PaceRow(): ReactElement {
  const { scenario } = usePreview();
  const paceSecondsPerKm = useObservable(scenario.pace);
  const isFollowingTarget = useObservable(scenario.followTarget);
  const paceText = formatPace(paceSecondsPerKm, 'km');

  function choosePace(nextPaceSecondsPerKm: number): void {
    scenario.pace.setValue(nextPaceSecondsPerKm);
    scenario.followTarget.setValue(false);
  }

  return (
    <ControlRow label={`${isFollowingTarget ? 'Or run' : 'Run'} at ${paceText}`}>
      <input
        type="range"
        aria-label="Runner’s pace"
        aria-valuetext={paceText}
        min={RUNNER_PACE_RANGE.paceMin}
        max={RUNNER_PACE_RANGE.paceMax}
        value={paceSecondsPerKm}
        onChange={({ target }) => choosePace(target.valueAsNumber)}
        // Faster is to the right, as on the watch's gauge.
        dir="rtl"
        style={{
          width: 124,
          accentColor: isFollowingTarget ? colors.textSecondary : colors.accent,
        }}
      />
    </ControlRow>
  );
}

export function RunnerControls(): ReactElement {
  const { scenario } = usePreview();
  return (
    <ControlGroup title="Simulated runner">
      <SwitchRow label="Follow the target pace" setting={scenario.followTarget} />
      <PaceRow />
      <RecordingRow />
    </ControlGroup>
  );
}
