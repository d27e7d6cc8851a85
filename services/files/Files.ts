export interface SharedFile {
  /** The file name without its extension. */
  name: string;
  type: 'plan' | 'gpx';
  /** The text in pieces, so that a large export is never in memory at once. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

export interface Files {
  /** Writes `file` and opens the share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
}
