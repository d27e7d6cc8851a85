import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type CalendarDate } from '@/core/calendar/calendarDate';

export const calendarSlice = createSlice({
  name: 'calendar',
  // `createStore` preloads the date from the clock.
  initialState: { today: '' },
  reducers: {
    clockRead(state, action: PayloadAction<CalendarDate>) {
      state.today = action.payload;
    },
  },
  selectors: { selectToday: (state): CalendarDate => state.today },
});

export const { clockRead } = calendarSlice.actions;
export const { selectToday } = calendarSlice.selectors;
