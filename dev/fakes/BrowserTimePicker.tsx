import { type ReactElement } from 'react';
import { inputStyle } from '@/dev/controls/inputs/inputStyle';
import { type TimePickerProps } from '@/services/timePicker/TimePicker';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      // The value is empty while a part of the time is cleared.
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={inputStyle}
    />
  );
}
