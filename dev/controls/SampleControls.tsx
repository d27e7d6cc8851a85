import difference from 'lodash/difference';
import { type ReactElement } from 'react';
import { usePreview } from '@/dev/page/usePreview';
import { SAMPLES } from '@/dev/samples/samples';
import { ControlGroup } from './inputs/ControlGroup';
import { ControlRow } from './inputs/ControlRow';
import { selectStyle } from './inputs/SelectRow';

const MAIN_SAMPLE_NAMES = ['freshInstall', 'midPlan', 'raceWeek'];
const OTHER_SAMPLE_NAMES = difference(Object.keys(SAMPLES), MAIN_SAMPLE_NAMES);

export function SampleControls(): ReactElement {
  const { device, voice } = usePreview().scenario;

  function loadSample(sample: string): void {
    const parameters = { sample, device: device.getValue(), voice: String(voice.getValue()) };
    location.replace(`?${new URLSearchParams(parameters)}`);
  }

  return (
    <ControlGroup title="Erase and start from">
      {MAIN_SAMPLE_NAMES.map((name) => (
        <ControlRow
          key={name}
          label={SAMPLES[name].title}
          icon="arrow-forward"
          onPress={() => loadSample(name)}
        />
      ))}
      <ControlRow label="More samples">
        <select
          aria-label="More samples"
          onChange={({ target }) => loadSample(target.value)}
          style={selectStyle}
        >
          <option hidden>Choose…</option>
          {OTHER_SAMPLE_NAMES.map((name) => (
            <option key={name} value={name}>
              {SAMPLES[name].title}
            </option>
          ))}
        </select>
      </ControlRow>
    </ControlGroup>
  );
}
