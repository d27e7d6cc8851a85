import { addDays } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { skipSession } from '@/core/plan/editSession';
import { type Program, type Session } from '@/core/plan/schema';
import { type TrainingData } from '@/core/sync/trainingData';
import { type Services } from '@/services/Services';
import { type AppThunk, createStore } from '@/store/createStore';
import { commitDeviceState } from '@/store/device/deviceStorage';
import { saveRun } from '@/store/runs/runThunks';
import { loadStoredData } from '@/store/startup/loadStoredData';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { selectTraining } from '@/store/training/trainingSlice';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createSampleProgram } from './createSampleProgram';
import { recordSampleRun } from './recordSampleRun';
import { type TrainingHistory } from './samples';

const SKIPPED_SESSION_INDEX = 6;
const MISSED_SESSION_INDEX = 13;

function startProgram(program: Program, fiveKSeconds: number | null): AppThunk<Promise<boolean>> {
  const updatedAt = program.goal.createdAt;
  return commitTrainingEdit((training) => ({
    ...training,
    program,
    paceProfile: fiveKSeconds === null ? null : { fiveKSeconds, source: 'typed', updatedAt },
  }));
}

function runSession(session: Session, seed: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { healthStore }) => {
    const run = recordSampleRun(session, selectTraining(getState()), seed);
    const isHealthGranted = (await healthStore.getPermission()) === 'granted';
    const healthId = isHealthGranted ? await healthStore.saveWorkout(run) : null;
    return dispatch(saveRun({ ...run, healthId }));
  };
}

/** Fills an empty database through the app's own store, as weeks of use would have. */
export async function storeHistory(
  history: TrainingHistory,
  services: Services,
): Promise<TrainingData> {
  const today = getLocalDate(services.clock.getNow());
  const program = createSampleProgram(history, today);
  const lastRunDate = addDays(today, -history.daysSinceLastRun);
  const pastSessions = program.plan.sessions.filter((session) => session.date <= lastRunDate);
  const clock = createFakeClock(program.goal.createdAt);
  const { dispatch, getState } = createStore({ ...services, clock });

  await dispatch(loadStoredData());
  await dispatch(commitDeviceState({ hasCompletedOnboarding: true }));
  await dispatch(startProgram(program, history.fiveKSeconds));
  for (const [index, session] of pastSessions.entries()) {
    if (index === SKIPPED_SESSION_INDEX) {
      const edit = createPlanEdit(({ plan }) => skipSession(plan, session.id));
      await dispatch(commitTrainingEdit(edit));
    } else if (index !== MISSED_SESSION_INDEX) {
      await dispatch(runSession(session, index + 1));
    }
  }
  return selectTraining(getState());
}
