import { addDays, type CalendarDate, getWeekday } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type GoalAnswers } from '@/core/plan/generateProgram';
import { type Session } from '@/core/plan/schema';
import { type TrainingData } from '@/core/sync/trainingData';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { type Services } from '@/services/Services';
import { type AppThunk, createStore } from '@/store/createStore';
import { commitDeviceState } from '@/store/device/deviceStorage';
import { saveRun } from '@/store/runs/runThunks';
import { loadStoredData } from '@/store/startup/loadStoredData';
import { startPlan } from '@/store/training/planThunks';
import { markSessionSkipped } from '@/store/training/sessionThunks';
import { selectProgram, selectTraining } from '@/store/training/trainingSlice';
import { createLocalTimestamp } from './createLocalTimestamp';
import { recordSampleRun } from './recordSampleRun';
import { type TrainingHistory } from './samples';

const SKIPPED_SESSION_INDEX = 6;
const MISSED_SESSION_INDEX = 13;

export function createGoalAnswers(history: TrainingHistory, today: CalendarDate): GoalAnswers {
  return {
    ...history.goal,
    raceDate: history.daysToRace === null ? null : addDays(today, history.daysToRace),
    longRunDay: getWeekday(addDays(today, -history.daysSinceLongRunDay)),
  };
}

function runSession(session: Session, seed: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { healthStore }) => {
    const run = recordSampleRun(session, selectTraining(getState()), seed);
    const isHealthGranted = (await healthStore.getPermission()) === 'granted';
    const healthId = isHealthGranted ? await healthStore.saveWorkout(run) : null;
    await dispatch(saveRun({ ...run, healthId }));
  };
}

/** Fills an empty database through the app's own store, as weeks of use would have. */
export async function storeHistory(
  history: TrainingHistory,
  services: Services,
): Promise<TrainingData> {
  const { fiveKSeconds, daysSinceStart, daysSinceLastRun } = history;
  const today = getLocalDate(services.clock.getNow());
  const clock = createFakeClock(createLocalTimestamp(addDays(today, -daysSinceStart), 0));
  const { dispatch, getState } = createStore({ ...services, clock });
  const fiveKTime = fiveKSeconds === null ? null : ({ fiveKSeconds, source: 'typed' } as const);

  await dispatch(loadStoredData());
  await dispatch(commitDeviceState({ hasCompletedOnboarding: true }));
  await dispatch(startPlan(createGoalAnswers(history, today), fiveKTime));

  const sessions = selectProgram(getState())?.plan.sessions ?? [];
  const pastSessions = sessions.filter(({ date }) => date <= addDays(today, -daysSinceLastRun));
  for (const [index, session] of pastSessions.entries()) {
    if (index === SKIPPED_SESSION_INDEX) await dispatch(markSessionSkipped(session.id));
    else if (index !== MISSED_SESSION_INDEX) await dispatch(runSession(session, index + 1));
  }
  return selectTraining(getState());
}
