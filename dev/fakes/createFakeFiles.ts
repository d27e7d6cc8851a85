import { type Files, type SharedFile } from '@/services/files/Files';

export interface FakeFiles extends Files {
  sharedFiles: { name: string; type: SharedFile['type']; text: string }[];
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  return {
    async shareFile({ name, type, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharedFiles.push({ name, type, text });
    },
    sharedFiles,
  };
}
