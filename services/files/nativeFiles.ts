import { File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { type Files, type OpenedFile, type SharedFile } from './Files';

const FILE_TYPES: Record<SharedFile['type'], { extension: string; UTI: string }> = {
  plan: { extension: 'pacenote', UTI: 'app.pacenote.plan' },
  gpx: { extension: 'gpx', UTI: 'com.topografix.gpx' },
};

const PATH_SEPARATORS = /[/:\\]/g;

async function writeChunks(file: File, chunks: SharedFile['chunks']): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

function createOpenedFile(url: string): OpenedFile {
  const file = new File(url);
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    async deleteCopy() {
      // iOS copies a document into an Inbox directory. Any other file is the runner's original.
      if (file.parentDirectory.name.endsWith('Inbox')) file.delete();
    },
  };
}

export const nativeFiles: Files = {
  async shareFile({ name, type, chunks }) {
    const { extension, UTI } = FILE_TYPES[type];
    const file = new File(Paths.cache, `${name.replace(PATH_SEPARATORS, '-')}.${extension}`);
    file.create({ overwrite: true });
    await writeChunks(file, chunks);
    await shareAsync(file.uri, { UTI });
  },

  subscribeToOpenedFiles(listener) {
    function handleUrl(url: string | null): void {
      if (!url?.startsWith('file:')) return;
      // expo-linking keeps the last URL, which would open again for the next subscriber.
      clearInitialURL();
      listener(createOpenedFile(url));
    }
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
