import { type FiveKTime } from '@/core/pace/schema';
import { generateProgram, type GoalAnswers } from '@/core/plan/generateProgram';
import { rebuildPlanAfterBreak } from '@/core/plan/rebuildPlan';
import { getLongestRecentRunM } from '@/core/plan/recentTraining';
import { getFiveKSeconds } from '@/core/sync/trainingData';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { commitDeviceState, writeDeviceState } from '@/store/device/deviceStorage';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { selectLongestRecentRunM } from './planSelectors';
import { selectFiveKSeconds, selectProgram } from './trainingSlice';
import { commitTrainingEdit, writeTrainingEdit } from './trainingStorage';

/** Replaces any current plan. A null `newFiveKTime` keeps the pace profile, or the lack of one. */
export function startPlan(
  answers: GoalAnswers,
  newFiveKTime: FiveKTime | null,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { clock, system }) =>
    dispatch(
      commitTrainingEdit((training) => {
        const now = clock.getNow();
        const paceProfile = newFiveKTime
          ? { ...newFiveKTime, updatedAt: now }
          : training.paceProfile;
        const fiveKSeconds = getFiveKSeconds({ paceProfile });
        const program = generateProgram({ answers, fiveKSeconds, now, createId: system.createId });
        return { ...training, paceProfile, program };
      }),
    );
}

export function deletePlan(): AppThunk<Promise<boolean>> {
  return commitTrainingEdit((training) => ({ ...training, program: null }));
}

export function acceptRebuildOffer(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { system }) =>
    dispatch(
      commitTransaction(async (transaction) => {
        const state = getState();
        const currentProgram = selectProgram(state);
        if (currentProgram === null) return;
        const today = selectToday(state);
        const fiveKSeconds = selectFiveKSeconds(state);
        const program = rebuildPlanAfterBreak({
          program: currentProgram,
          fiveKSeconds,
          longestRecentRunM: Math.max(
            selectLongestRecentRunM(state) ?? 0,
            getLongestRecentRunM(currentProgram, fiveKSeconds, today),
          ),
          today,
          createId: system.createId,
        });
        await dispatch(writeTrainingEdit(transaction, (training) => ({ ...training, program })));
        await dispatch(writeDeviceState(transaction, { rebuildAnswerDate: today }));
      }),
    );
}

export function dismissRebuildOffer(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(commitDeviceState({ rebuildAnswerDate: selectToday(getState()) }));
}
