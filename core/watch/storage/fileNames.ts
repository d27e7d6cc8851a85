export const DOCUMENT_FILE_NAME = 'document.json';
export const HISTORY_FILE_NAME = 'history.json';
export const CHECKPOINT_FILE_NAME = 'checkpoint.json';
export const JOURNAL_FILE_NAME = 'journal.jsonl';

const RUN_LOG_EXTENSION = '.run';

export function getRunLogFileName(runId: string): string {
  return runId + RUN_LOG_EXTENSION;
}

export function isRunLogFileName(fileName: string): boolean {
  return fileName.endsWith(RUN_LOG_EXTENSION);
}

export function getRunId(runLogFileName: string): string {
  return runLogFileName.slice(0, -RUN_LOG_EXTENSION.length);
}
