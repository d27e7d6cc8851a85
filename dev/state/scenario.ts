import * as z from 'zod/mini';
import { type CloudCondition } from '@/dev/fakes/createFakePlanSync';
import { type Permission } from '@/services/Permission';
import { type WatchPairing } from '@/services/watchLink/WatchLink';
import { type Observable } from './observable';
import { parseParameter } from './parseParameter';
import { createStoredObservable } from './storage';

export const PLAYBACK_SPEEDS = [1, 10, 60, 300];
export const RUNNER_PACE_RANGE = { paceMin: 180, paceMax: 600 };

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);
const deviceSchema = z.enum(['phone', 'tablet', 'window']);
const faultSchema = z.enum([
  'none',
  'storageError',
  'slowStorage',
  'slowHealth',
  'slowWatch',
  'slowCloud',
  'crash',
]);
const pairingSchema = z.enum(['installed', 'notInstalled', 'notPaired', 'unsupported']);
const cloudSchema = z.enum(['online', 'offline', 'signedOut', 'quotaExceeded']);
// These accept both the text of a URL parameter and the JSON value that is stored.
const booleanSchema = z.union([z.boolean(), z.stringbool()]);
const speedSchema = z.pipe(z.coerce.number(), z.literal(PLAYBACK_SPEEDS));
const paceSchema = z.coerce
  .number()
  .check(z.gte(RUNNER_PACE_RANGE.paceMin), z.lte(RUNNER_PACE_RANGE.paceMax));

export type Fault = z.infer<typeof faultSchema>;

/** The conditions around the app. Each has a control, and a URL parameter of the same name. */
export interface Scenario {
  /** `window` fills the browser window with the app. */
  device: Observable<z.infer<typeof deviceSchema>>;
  health: Observable<Permission>;
  notifications: Observable<Permission>;
  /** The watch's access to location and motion. */
  location: Observable<Permission>;
  watch: Observable<WatchPairing>;
  cloud: Observable<CloudCondition>;
  fault: Observable<Fault>;
  largeText: Observable<boolean>;
  flightMode: Observable<boolean>;
  gps: Observable<boolean>;
  alwaysOn: Observable<boolean>;
  voice: Observable<boolean>;
  speed: Observable<number>;
  followTarget: Observable<boolean>;
  /** In seconds per kilometer. It applies while the runner follows no target. */
  pace: Observable<number>;
}

/** Takes each value from `query`, or else from the last visit. */
export function createScenario(query: URLSearchParams): Scenario {
  function createSetting<Value>(
    name: keyof Scenario,
    schema: z.ZodMiniType<Value>,
    defaultValue: NoInfer<Value>,
  ): Observable<Value> {
    const setting = createStoredObservable(name, schema, defaultValue);
    setting.setValue(parseParameter(query, name, schema) ?? setting.getValue());
    return setting;
  }

  return {
    device: createSetting('device', deviceSchema, 'phone'),
    health: createSetting('health', permissionSchema, 'undetermined'),
    notifications: createSetting('notifications', permissionSchema, 'undetermined'),
    location: createSetting('location', permissionSchema, 'undetermined'),
    watch: createSetting('watch', pairingSchema, 'installed'),
    cloud: createSetting('cloud', cloudSchema, 'online'),
    fault: createSetting('fault', faultSchema, 'none'),
    largeText: createSetting('largeText', booleanSchema, false),
    flightMode: createSetting('flightMode', booleanSchema, false),
    gps: createSetting('gps', booleanSchema, true),
    alwaysOn: createSetting('alwaysOn', booleanSchema, false),
    voice: createSetting('voice', booleanSchema, true),
    speed: createSetting('speed', speedSchema, 1),
    followTarget: createSetting('followTarget', booleanSchema, true),
    pace: createSetting('pace', paceSchema, 390),
  };
}
