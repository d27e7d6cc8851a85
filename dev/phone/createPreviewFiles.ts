import { createFakeFiles, type FakeFiles } from '@/dev/fakes/createFakeFiles';
import { type SharedFile } from '@/services/files/Files';

const FILE_EXTENSIONS: Record<SharedFile['type'], string> = { plan: 'pacenote', gpx: 'gpx' };

async function downloadFile({ name, type, chunks }: SharedFile): Promise<void> {
  const parts: string[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
  link.download = `${name}.${FILE_EXTENSIONS[type]}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download takes the role of the share sheet. */
export function createPreviewFiles(): FakeFiles {
  return { ...createFakeFiles(), shareFile: downloadFile };
}
