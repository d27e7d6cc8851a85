import { type Goal } from '@/core/plan/schema';

/** A runner's training so far, relative to today. */
export interface TrainingHistory {
  goal: Pick<Goal, 'type' | 'daysPerWeek' | 'longestRecentRunM'>;
  fiveKSeconds: number | null;
  daysSinceStart: number;
  /** Null for a habit. */
  daysToRace: number | null;
  /** On 4 days a week, today is a long run at 0, rest at 1, hard at 2 and easy at 3. */
  daysSinceLongRunDay: number;
  daysSinceLastRun: number;
}

export interface Sample {
  title: string;
  /** Defaults for the other URL parameters. */
  parameters?: Record<string, string>;
  history?: TrainingHistory;
  /** Leaves the app empty, with `history` only in iCloud and Health. */
  isFromAnotherPhone?: boolean;
}

const MID_PLAN: TrainingHistory = {
  goal: { type: '10k', daysPerWeek: 4, longestRecentRunM: 8000 },
  fiveKSeconds: 1500,
  daysSinceStart: 30,
  daysToRace: 40,
  daysSinceLongRunDay: 2,
  daysSinceLastRun: 1,
};

const ALL_GRANTED = { health: 'granted', notifications: 'granted', location: 'granted' };

function createSample(title: string, overrides: Partial<TrainingHistory> = {}): Sample {
  return { title, parameters: ALL_GRANTED, history: { ...MID_PLAN, ...overrides } };
}

/** By the value of the URL parameter `sample`. */
export const SAMPLES: Record<string, Sample> = {
  freshInstall: { title: 'Fresh install' },
  midPlan: createSample('Mid-plan with history'),
  raceWeek: createSample('Race week', { daysSinceStart: 37, daysToRace: 5 }),
  raceDay: createSample('Race day', { daysSinceStart: 35, daysToRace: 0, daysSinceLongRunDay: 0 }),
  planFinished: createSample('Plan finished', { daysSinceStart: 37, daysToRace: -2 }),
  doneToday: {
    ...createSample('Today’s run is done', { daysSinceLastRun: 0 }),
    parameters: { ...ALL_GRANTED, time: '18:00' },
  },
  restDay: createSample('Rest day', { daysSinceStart: 29, daysToRace: 41, daysSinceLongRunDay: 1 }),
  missedRun: createSample('Missed yesterday’s run', {
    daysSinceStart: 31,
    daysToRace: 39,
    daysSinceLongRunDay: 3,
    daysSinceLastRun: 2,
  }),
  longBreak: createSample('Back from a long break', { daysSinceLastRun: 18 }),
  habit: createSample('Running as a habit', {
    goal: { type: 'habit', daysPerWeek: 3, longestRecentRunM: 5000 },
    fiveKSeconds: 1740,
    daysSinceStart: 16,
    daysToRace: null,
  }),
  firstDay: createSample('First day of a plan', {
    daysSinceStart: 0,
    daysToRace: 65,
    daysSinceLongRunDay: 5,
  }),
  firstTimer: createSample('First-timer with no 5K time', {
    goal: { type: '5k', daysPerWeek: 3, longestRecentRunM: 0 },
    fiveKSeconds: null,
    daysSinceStart: 0,
    daysToRace: 68,
  }),
  newPhone: { ...createSample('New phone, plan in iCloud'), isFromAnotherPhone: true },
};
