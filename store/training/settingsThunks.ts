import { type FiveKTime } from '@/core/pace/schema';
import { type CueSettings, type Settings } from '@/core/settings/schema';
import { type AppThunk } from '@/store/createStore';
import { createPaceProfileEdit } from './createPaceProfileEdit';
import { commitTrainingEdit } from './trainingStorage';

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<boolean>> {
  return commitTrainingEdit((training) => ({
    ...training,
    settings: { ...training.settings, ...changes },
  }));
}

export function updateCueSettings(changes: Partial<CueSettings>): AppThunk<Promise<boolean>> {
  return commitTrainingEdit((training) => ({
    ...training,
    settings: { ...training.settings, cues: { ...training.settings.cues, ...changes } },
  }));
}

export function updateFiveKTime(fiveKTime: FiveKTime): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, services) =>
    dispatch(commitTrainingEdit(createPaceProfileEdit(fiveKTime, services)));
}
