import { type Clock } from './clock/Clock';
import { type Database } from './database/Database';
import { type Files } from './files/Files';
import { type Haptics } from './haptics/Haptics';
import { type HealthStore } from './healthStore/HealthStore';
import { type Notifier } from './notifier/Notifier';
import { type PlanSync } from './planSync/PlanSync';
import { type ScreenReader } from './screenReader/ScreenReader';
import { type Siri } from './siri/Siri';
import { type Speech } from './speech/Speech';
import { type System } from './system/System';
import { type TimePicker } from './timePicker/TimePicker';
import { type WatchLink } from './watchLink/WatchLink';

/** Everything that the app needs from its platform. The entry point hands these to `App`. */
export interface Services {
  clock: Clock;
  database: Database;
  files: Files;
  haptics: Haptics;
  healthStore: HealthStore;
  notifier: Notifier;
  planSync: PlanSync;
  screenReader: ScreenReader;
  siri: Siri;
  speech: Speech;
  system: System;
  TimePicker: TimePicker;
  watchLink: WatchLink;
}
