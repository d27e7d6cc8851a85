import { type Unsubscribe } from '@/services/Unsubscribe';

type PlanSyncStatus = 'available' | 'signedOut';

/** `changed` means that the document or the status may differ from the last read. */
export type PlanSyncEvent = 'changed' | 'quotaExceeded' | 'accountChanged';

/** Keeps the document of `core/sync/syncDocument.ts` in the runner's cloud, as opaque text. */
export interface PlanSync {
  getStatus(): Promise<PlanSyncStatus>;
  /** Returns null when the cloud has no document, or when it is not downloaded yet. */
  pullPlan(): Promise<string | null>;
  /** Replaces the document. A `quotaExceeded` event can still follow an accepted write. */
  pushPlan(text: string): Promise<'accepted' | 'quotaExceeded'>;
  subscribeToEvents(listener: (event: PlanSyncEvent) => void): Unsubscribe;
}
