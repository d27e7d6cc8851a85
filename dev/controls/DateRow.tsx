import { type ReactElement, useState } from 'react';
import { useIsWorkoutOpen, usePreview, useToday } from '@/dev/page/usePreview';
import { ControlRow } from './inputs/ControlRow';
import { inputStyle } from './inputs/inputStyle';

const LABEL = 'Today’s date';

export function DateRow(): ReactElement {
  const { clock } = usePreview();
  const today = useToday();
  const isWorkoutOpen = useIsWorkoutOpen();
  // A date passes through invalid values, such as the year 0020, while it is typed.
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function changeDate({ value, validity }: HTMLInputElement): void {
    setInvalidText(validity.valid ? null : value);
    if (validity.valid) clock.setDate(value);
  }

  if (isWorkoutOpen) return <ControlRow label={LABEL} detail="Available after this workout" />;
  return (
    <ControlRow label={LABEL}>
      <input
        type="date"
        aria-label={LABEL}
        required
        min="2000-01-01"
        max="2099-12-31"
        value={invalidText ?? today}
        onChange={({ target }) => changeDate(target)}
        onBlur={() => setInvalidText(null)}
        style={inputStyle}
      />
    </ControlRow>
  );
}
