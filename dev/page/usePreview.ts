import moment from 'moment';
import { createContext, use } from 'react';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type Preview } from '@/dev/startPreview';
import { useObservable } from '@/dev/state/observable';

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview must be called inside PreviewContext');
  return preview;
}

export function useToday(): CalendarDate {
  return getLocalDate(useObservable(usePreview().clock.minute));
}

/** Returns the time as a status bar shows it: "9:41". */
export function useClockText(): string {
  return moment(useObservable(usePreview().clock.minute)).format('h:mm');
}

export function useIsWorkoutOpen(): boolean {
  return useObservable(usePreview().watch.app.view).type !== 'home';
}
