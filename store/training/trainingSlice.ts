import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  createEmptyTrainingData,
  getFiveKSeconds,
  type TrainingData,
} from '@/core/sync/trainingData';

export const trainingSlice = createSlice({
  name: 'training',
  initialState: createEmptyTrainingData('km'),
  reducers: { trainingChanged: (_state, action: PayloadAction<TrainingData>) => action.payload },
  selectors: {
    selectTraining: (training) => training,
    selectProgram: (training) => training.program,
    selectPaceProfile: (training) => training.paceProfile,
    selectFiveKSeconds: (training) => getFiveKSeconds(training),
    selectSettings: (training) => training.settings,
    selectUnits: (training) => training.settings.units,
  },
});

export const { trainingChanged } = trainingSlice.actions;
export const {
  selectTraining,
  selectProgram,
  selectPaceProfile,
  selectFiveKSeconds,
  selectSettings,
  selectUnits,
} = trainingSlice.selectors;
