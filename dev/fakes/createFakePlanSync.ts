import { countUtf8Bytes } from '@/core/format/countUtf8Bytes';
import { type PlanSync, type PlanSyncEvent } from '@/services/planSync/PlanSync';
import { createEmitter, type Emitter } from './createEmitter';

const QUOTA_BYTES = 1024 * 1024;

/** One cloud account. The fakes that share it are the devices of one runner. */
export interface FakeCloud {
  text: string | null;
  /** Emits the device that wrote `text`. */
  writes: Emitter<PlanSync>;
}

export type CloudCondition = 'online' | 'offline' | 'signedOut' | 'quotaExceeded';

export interface FakePlanSync extends PlanSync {
  cloud: FakeCloud;
  /** While `offline` or `signedOut`, pulls and pushes reject and no change is reported. */
  setCondition(condition: CloudCondition): void;
  /** Delays each pull and push. */
  setLatencyMs(latencyMs: number): void;
  /** Signs in to another account, whose document is `text`. */
  changeAccount(text: string | null): void;
  emitEvent(event: PlanSyncEvent): void;
}

export function createFakeCloud(text: string | null = null): FakeCloud {
  return { text, writes: createEmitter() };
}

export function createFakePlanSync(cloud: FakeCloud = createFakeCloud()): FakePlanSync {
  const events = createEmitter<PlanSyncEvent>();
  let condition: CloudCondition = 'online';
  let latencyMs = 0;

  function isConnected(): boolean {
    return condition !== 'offline' && condition !== 'signedOut';
  }

  async function connectToCloud(): Promise<void> {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (!isConnected()) throw new Error(`The cloud is unreachable: condition is ${condition}`);
  }

  const planSync: FakePlanSync = {
    getStatus: async () => (condition === 'signedOut' ? 'signedOut' : 'available'),
    async pullPlan() {
      await connectToCloud();
      return cloud.text;
    },
    async pushPlan(text) {
      await connectToCloud();
      const isOverQuota = condition === 'quotaExceeded' || countUtf8Bytes(text) > QUOTA_BYTES;
      if (isOverQuota) return 'quotaExceeded';
      cloud.text = text;
      cloud.writes.notifyListeners(planSync);
      return 'accepted';
    },
    subscribeToEvents: events.addListener,

    cloud,
    setCondition(nextCondition) {
      condition = nextCondition;
      events.notifyListeners('changed');
    },
    setLatencyMs(nextLatencyMs) {
      latencyMs = nextLatencyMs;
    },
    changeAccount(text) {
      cloud.text = text;
      events.notifyListeners('accountChanged');
    },
    emitEvent: events.notifyListeners,
  };
  cloud.writes.addListener((writer) => {
    if (writer !== planSync && isConnected()) events.notifyListeners('changed');
  });
  return planSync;
}
