import { getLocalDate } from '@/core/calendar/timestamp';
import { getDaySchedule } from '@/core/plan/daySchedule';
import { type Program, type Session } from '@/core/plan/schema';
import { getFiveKSeconds } from '@/core/sync/trainingData';
import { getLocalTrainingData } from '@/core/watch/localTrainingData';
import { type HomeScreen, type WatchState } from '@/core/watch/state';
import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { type Workout } from '@/core/workout/schema';

interface WorkoutOffer {
  state: 'workout' | 'quickStart' | 'phoneRequest';
  workout: Workout;
  sessionId: string | null;
  purpose: string | null;
}

export type HomeContent =
  | WorkoutOffer
  | { state: 'done'; session: Session }
  | { state: 'rest'; program: Program; nextSession: Session }
  | { state: 'noPlan'; isPlanFinished: boolean };

/** A request from the phone expires at midnight, or when its session has been run. */
function findPhoneRequest(state: WatchState, program: Program | null): WorkoutOffer | null {
  const { request } = state.history;
  if (!request?.isPending || getLocalDate(request.sentAt) !== state.today) return null;
  const { workout, sessionId } = request;
  const session = program?.plan.sessions.find(({ id }) => id === sessionId);
  if (session?.status === 'done') return null;
  return { state: 'phoneRequest', workout, sessionId, purpose: session?.purpose ?? null };
}

function getScheduledContent({ today }: WatchState, program: Program | null): HomeContent {
  if (!program) return { state: 'noPlan', isPlanFinished: false };
  const schedule = getDaySchedule(program.plan, today);
  if (schedule.type === 'finished') return { state: 'noPlan', isPlanFinished: true };
  if (schedule.type === 'rest') {
    return { state: 'rest', program, nextSession: schedule.nextSession };
  }
  const { session } = schedule;
  return session.status === 'done'
    ? { state: 'done', session }
    : { state: 'workout', workout: session, sessionId: session.id, purpose: session.purpose };
}

export function getHomeContent(state: WatchState, screen: HomeScreen): HomeContent {
  if (screen.name === 'quickStart') {
    const workout = createQuickStartWorkout(screen.kind, getFiveKSeconds(state.trainingData));
    return { state: 'quickStart', workout, sessionId: null, purpose: null };
  }
  const { program } = getLocalTrainingData(state);
  return findPhoneRequest(state, program) ?? getScheduledContent(state, program);
}
