import { type ReactElement, useRef } from 'react';
import { ControlRow, type ControlRowProps } from './ControlRow';

interface FileRowProps extends Pick<ControlRowProps, 'label' | 'detail' | 'isDetailError'> {
  onOpen(name: string, text: string): void;
}

export function FileRow({ onOpen, ...rowProps }: FileRowProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  async function readChosenFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    // Otherwise choosing the same file again would not be a change.
    input.value = '';
    if (file) onOpen(file.name, await file.text());
  }

  return (
    <>
      <ControlRow {...rowProps} icon="folder-open" onPress={() => inputRef.current?.click()} />
      <input ref={inputRef} type="file" hidden onChange={({ target }) => readChosenFile(target)} />
    </>
  );
}
