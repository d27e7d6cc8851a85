import { adoptPlan, type AdoptionRequest } from '@/core/planFile/adoptPlan';
import {
  parsePlanFile,
  PLAN_FILE_LIMITS,
  type PlanFileResult,
} from '@/core/planFile/parsePlanFile';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { getFiveKSeconds } from '@/core/sync/trainingData';
import { getText } from '@/i18n';
import { type OpenedFile } from '@/services/files/Files';
import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { attemptAction } from '@/store/toast/attemptAction';
import { selectLongestRecentRunM } from '@/store/training/planSelectors';
import { selectProgram } from '@/store/training/trainingSlice';
import { commitTrainingEdit } from '@/store/training/trainingStorage';

export type ImportChoices = Pick<AdoptionRequest, 'sharedPlan' | 'sharedFrom' | 'timing'>;

export function sharePlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const program = selectProgram(getState());
    if (program === null) return;
    const name = getText('importPlan.fileName', {
      goal: getText(`common.goal.${program.goal.type}`),
    });
    await dispatch(
      attemptAction(
        ({ files }) =>
          files.shareFile({ name, type: 'plan', chunks: [serializePlanFile(program)] }),
        'importPlan.shareFailed',
      ),
    );
  };
}

/** Parses `file` and deletes the app's copy of it. It never rejects. */
export function readPlanFile(file: OpenedFile): AppThunk<Promise<PlanFileResult>> {
  return async (_dispatch, _getState, { system }) => {
    try {
      if (file.sizeBytes > PLAN_FILE_LIMITS.sizeBytes) return { success: false, error: 'tooLarge' };
      return parsePlanFile(await withTimeout(file.readText()));
    } catch (error) {
      system.logError(error);
      return { success: false, error: 'notAPlan' };
    } finally {
      file.deleteCopy().catch(system.logError);
    }
  };
}

/** Replaces any current plan. `typedFiveKSeconds` becomes the profile of a runner who has none. */
export function importPlan(
  choices: ImportChoices,
  typedFiveKSeconds: number | null,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { clock, system }) =>
    dispatch(
      commitTrainingEdit((training) => {
        const now = clock.getNow();
        let { paceProfile } = training;
        if (typedFiveKSeconds !== null) {
          paceProfile ??= { fiveKSeconds: typedFiveKSeconds, source: 'typed', updatedAt: now };
        }
        const program = adoptPlan({
          ...choices,
          fiveKSeconds: getFiveKSeconds({ paceProfile }),
          longestRecentRunM: selectLongestRecentRunM(getState()),
          now,
          createId: system.createId,
        });
        return { ...training, paceProfile, program };
      }),
    );
}
