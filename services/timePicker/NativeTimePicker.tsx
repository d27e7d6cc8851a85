import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement } from 'react';
import { type TimePickerProps } from './TimePicker';

/** The picker needs a date. This one has no daylight saving transition, so every time exists. */
const REFERENCE_DATE = '2020-01-01';

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      themeVariant="dark"
      value={moment(`${REFERENCE_DATE}T${value}`).toDate()}
      onValueChange={(_event, date) => onChange(moment(date).format(moment.HTML5_FMT.TIME))}
    />
  );
}
