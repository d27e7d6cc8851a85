import { type Unsubscribe } from '@/services/Unsubscribe';

export interface SharedFile {
  /** The file name without its extension. */
  name: string;
  type: 'plan' | 'gpx';
  /** The text in pieces, so that a large export is never in memory at once. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

/** A file that another app handed to this one. */
export interface OpenedFile {
  name: string;
  sizeBytes: number;
  /** Rejects when the content is not text. */
  readText(): Promise<string>;
  /** Deletes the copy that the system made for this app. */
  deleteCopy(): Promise<void>;
}

export interface Files {
  /** Writes `file` and opens the share sheet for it, without waiting for the sheet to close. */
  shareFile(file: SharedFile): Promise<void>;
  /** Calls `listener` with the file that launched the app, if any, and with each later one. */
  subscribeToOpenedFiles(listener: (file: OpenedFile) => void): Unsubscribe;
}
