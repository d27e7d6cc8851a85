import { countUtf8Bytes } from '@/core/format/countUtf8Bytes';
import { type Files, type OpenedFile, type SharedFile } from '@/services/files/Files';

export interface FakeFiles extends Files {
  sharedFiles: { name: string; type: SharedFile['type']; text: string }[];
  /** Opens a file in the app. Before the app has started, it is the file that launches it. */
  openFile(name: string, text: string): void;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  const launchFiles: OpenedFile[] = [];
  let subscriber: ((file: OpenedFile) => void) | null = null;
  return {
    async shareFile({ name, type, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharedFiles.push({ name, type, text });
    },
    subscribeToOpenedFiles(listener) {
      subscriber = listener;
      launchFiles.splice(0).forEach((file) => listener(file));
      return () => {
        subscriber = null;
      };
    },

    sharedFiles,
    openFile(name, text) {
      const file = {
        name,
        sizeBytes: countUtf8Bytes(text),
        readText: async () => text,
        deleteCopy: async () => {},
      } satisfies OpenedFile;
      if (subscriber) subscriber(file);
      else launchFiles.push(file);
    },
  };
}
