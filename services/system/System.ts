import { type Units } from '@/core/format/units';
import { type Unsubscribe } from '@/services/Unsubscribe';

export interface System {
  appVersion: string;
  /** The distance unit of the device's region. */
  localeUnits: Units;
  /** Returns a random UUID. */
  createId(): string;
  /** Writes to the device's log. Nothing leaves the device. */
  logError(error: unknown): void;
  openAppSettings(): Promise<void>;
  openHealthApp(): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
}
