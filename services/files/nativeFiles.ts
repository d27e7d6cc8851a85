import { File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { type Files, type OpenedFile, type SharedFile } from './Files';

const FILE_TYPES: Record<SharedFile['type'], { extension: string; UTI: string }> = {
  plan: { extension: 'pacenote', UTI: 'app.pacenote.plan' },
  gpx: { extension: 'gpx', UTI: 'com.topografix.gpx' },
};

const PATH_SEPARATORS = /[/:\\]/g;

/**
 * `shareAsync` rejects at once, but resolves only when the sheet closes, and never if iOS declines
 * to present it.
 */
const SHARE_ERROR_TIMEOUT_MS = 1000;

async function writeChunks(file: File, chunks: SharedFile['chunks']): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } catch (error) {
    // On a full disk, the partial file holds the last free space.
    file.delete();
    throw error;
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
    await pTimeout(shareAsync(file.uri, { UTI }), {
      milliseconds: SHARE_ERROR_TIMEOUT_MS,
      message: false,
    });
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
