import { type ReactElement } from 'react';
import { type Observable, useObservable } from '@/dev/state/observable';
import { ControlRow } from './ControlRow';
import { inputStyle } from './inputStyle';

interface SelectRowProps<Value> {
  label: string;
  setting: Observable<Value>;
  choices: readonly { value: NoInfer<Value>; title: string }[];
}

export function SelectRow<Value extends string>({
  label,
  setting,
  choices,
}: SelectRowProps<Value>): ReactElement {
  const selectedValue = useObservable(setting);
  return (
    <ControlRow label={label}>
      <select
        aria-label={label}
        value={selectedValue}
        onChange={({ target }) => setting.setValue(choices[target.selectedIndex].value)}
        style={selectStyle}
      >
        {choices.map(({ value, title }) => (
          <option key={value} value={value}>
            {title}
          </option>
        ))}
      </select>
    </ControlRow>
  );
}

export const selectStyle = { ...inputStyle, width: 132 };
