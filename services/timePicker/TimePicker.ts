import { type ComponentType } from 'react';
import { type TimeOfDay } from '@/core/calendar/timestamp';

export interface TimePickerProps {
  label: string;
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

export type TimePicker = ComponentType<TimePickerProps>;
