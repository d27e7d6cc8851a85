import { formatMeasuredDistance } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { getRestDayPurpose } from '@/core/plan/restPurpose';
import { type Session } from '@/core/plan/schema';
import { getFiveKSeconds } from '@/core/sync/trainingData';
import { type HomeView, type Notice } from '@/core/watch/protocol/views';
import { getHomeContent, type HomeContent } from '@/core/watch/screens/homeContent';
import { type HomeScreen, type WatchState } from '@/core/watch/state';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { QUICK_START_KINDS } from '@/core/workout/quickStart';
import { getText } from '@/i18n';
import { createButton, PRIMARY_STYLE } from './buttons';
import { createDoneCard, createEmptyCard, createRestCard, createWorkoutCard } from './dayCards';

const START_BUTTONS = [
  createButton('start', 'watch.home.start', { ...PRIMARY_STYLE, icon: 'play' }),
  createButton('startIndoor', 'watch.home.startIndoor', { icon: 'indoor' }),
];

const QUICK_START_LIST = {
  title: getText('watch.home.quickStart').toUpperCase(),
  buttons: QUICK_START_KINDS.map((kind) =>
    createButton(kind, `workout.kind.${kind}`, { icon: kind, tint: kind }),
  ),
};

const TODAY_LAYOUT = {
  title: getText('format.today'),
  buttons: [],
  quickStart: QUICK_START_LIST,
};

const LAYOUTS: Record<HomeView['state'], Pick<HomeView, 'title' | 'buttons' | 'quickStart'>> = {
  noPlan: TODAY_LAYOUT,
  rest: TODAY_LAYOUT,
  done: TODAY_LAYOUT,
  workout: { ...TODAY_LAYOUT, buttons: START_BUTTONS },
  quickStart: {
    title: getText('watch.home.quickStart'),
    buttons: [...START_BUTTONS, createButton('back', 'common.back')],
    quickStart: null,
  },
  phoneRequest: {
    title: getText('watch.home.phoneRequest'),
    buttons: [...START_BUTTONS, createButton('back', 'common.notNow')],
    quickStart: null,
  },
};

const PERMISSION_ICONS = [
  { permission: 'health', icon: 'heart' },
  { permission: 'location', icon: 'location' },
  { permission: 'motion', icon: 'indoor' },
] as const;

function listNotices({ outbox, permissions }: WatchState): Notice[] {
  const notices: Notice[] = [];
  if (outbox.runIds.length > 0) {
    const text = getText('watch.home.runsWaiting', { count: outbox.runIds.length });
    notices.push({ icon: 'phone', tint: 'blue', text });
  }
  for (const { permission, icon } of PERMISSION_ICONS) {
    if (permissions[permission] === 'denied') {
      notices.push({ icon, tint: 'warning', text: getText(`watch.home.${permission}Denied`) });
    }
  }
  return notices;
}

/** Gives the totals of the session's run if this watch recorded it, and otherwise its name. */
function describeDoneSession({ history, trainingData }: WatchState, session: Session): string {
  const { units } = trainingData.settings;
  const run = history.savedRuns.find(({ id }) => id === session.runId);
  return run
    ? joinDetails(formatMeasuredDistance(run.distanceM, units), formatDuration(run.durationS))
    : getWorkoutName(session, units);
}

function describeContent(
  state: WatchState,
  content: HomeContent,
): Pick<HomeView, 'card' | 'purpose'> {
  const { units } = state.trainingData.settings;
  switch (content.state) {
    case 'noPlan':
      return {
        card: createEmptyCard(content.isPlanFinished ? 'finished' : 'noPlan'),
        purpose: null,
      };
    case 'rest':
      return {
        card: createRestCard(content.nextSession, state.today, units),
        purpose: getRestDayPurpose(content.program, state.today),
      };
    case 'done':
      return { card: createDoneCard(describeDoneSession(state, content.session)), purpose: null };
    default:
      return {
        card: createWorkoutCard(content.workout, getFiveKSeconds(state.trainingData), units),
        purpose: content.purpose,
      };
  }
}

export function createHomeView(state: WatchState, screen: HomeScreen): HomeView {
  const content = getHomeContent(state, screen);
  return {
    type: 'home',
    state: content.state,
    ...LAYOUTS[content.state],
    ...describeContent(state, content),
    notices: listNotices(state),
  };
}
