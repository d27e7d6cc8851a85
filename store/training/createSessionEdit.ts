import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type Plan, type Program } from '@/core/plan/schema';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type RootState } from '@/store/createStore';
import { createPlanEdit } from './createPlanEdit';
import { selectFiveKSeconds } from './trainingSlice';
import { type TrainingEdit } from './trainingStorage';

export type SessionEditor = (program: Program, today: CalendarDate) => Plan;

/** Also updates the paces, because a session that becomes planned again can have old ones. */
export function createSessionEdit(
  getState: () => RootState,
  editSession: SessionEditor,
): TrainingEdit {
  return createPlanEdit((program) => {
    const today = selectToday(getState());
    return updatePlanPaces(editSession(program, today), selectFiveKSeconds(getState()), today);
  });
}
