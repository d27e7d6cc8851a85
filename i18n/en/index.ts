import { common } from './common';
import { cues } from './cues';
import { fiveKTime } from './fiveKTime';
import { format } from './format';
import { goalSetup } from './goalSetup';
import { importPlan } from './importPlan';
import { onboarding } from './onboarding';
import { paceUpdate } from './paceUpdate';
import { plan } from './plan';
import { purpose } from './purpose';
import { quickStart } from './quickStart';
import { reminders } from './reminders';
import { runDetail } from './runDetail';
import { runs } from './runs';
import { settings } from './settings';
import { startup } from './startup';
import { sync } from './sync';
import { today } from './today';
import { watch } from './watch';
import { watchLink } from './watchLink';
import { workout } from './workout';
import { workoutDetail } from './workoutDetail';

export const en = {
  common,
  cues,
  fiveKTime,
  format,
  goalSetup,
  importPlan,
  onboarding,
  paceUpdate,
  plan,
  purpose,
  quickStart,
  reminders,
  runDetail,
  runs,
  settings,
  startup,
  sync,
  today,
  watch,
  watchLink,
  workout,
  workoutDetail,
};
