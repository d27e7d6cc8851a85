import { type Runner } from './runner';
import { type Timeline } from './timeline';
import { type WeekOutline } from './weekOutline';

/** What the stages after the outline know about the week that they plan. */
export interface WeekContext {
  runner: Runner;
  timeline: Timeline;
  week: WeekOutline;
}
