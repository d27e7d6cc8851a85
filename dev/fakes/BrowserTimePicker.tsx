import { type TimePickerProps } from '@/services/timePicker/TimePicker';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { fonts } from '@/theme/typography';
import { type CSSProperties, type ReactElement } from 'react';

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

const inputStyle: CSSProperties = {
  padding: spacing.sm,
  border: 0,
  borderRadius: spacing.sm,
  background: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  font: `15px ${fonts.regular}`,
};
