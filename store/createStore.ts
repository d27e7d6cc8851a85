import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { getLocalDate } from '@/core/calendar/timestamp';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { type Services } from '@/services/Services';
import { calendarSlice } from './calendar/calendarSlice';
import { deviceSlice } from './device/deviceSlice';
import { healthSlice } from './health/healthSlice';
import { paceUpdateSlice } from './paceUpdate/paceUpdateSlice';
import { permissionsSlice } from './permissions/permissionsSlice';
import { runsSlice } from './runs/runsSlice';
import { startupSlice } from './startup/startupSlice';
import { syncSlice } from './sync/syncSlice';
import { toastSlice } from './toast/toastSlice';
import { trainingSlice } from './training/trainingSlice';
import { watchSlice } from './watch/watchSlice';

const rootReducer = combineSlices(
  calendarSlice,
  deviceSlice,
  healthSlice,
  paceUpdateSlice,
  permissionsSlice,
  runsSlice,
  startupSlice,
  syncSlice,
  toastSlice,
  trainingSlice,
  watchSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      calendar: { today: getLocalDate(services.clock.getNow()) },
      training: createEmptyTrainingData(services.system.localeUnits),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk a whole year's plan on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
