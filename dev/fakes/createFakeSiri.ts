import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type ScheduleSnapshot } from '@/core/watch/protocol/snapshot';
import { type Siri } from '@/services/siri/Siri';

export interface FakeSiri extends Siri {
  /** Returns what Siri says on `date`, or null if no schedule has been published. */
  getAnswer(date: CalendarDate): string | null;
}

export function createFakeSiri(): FakeSiri {
  let schedule: ScheduleSnapshot | null = null;
  return {
    async publishSchedule(snapshot) {
      schedule = snapshot;
    },
    getAnswer(date) {
      return schedule && (schedule.entriesByDate[date] ?? schedule.fallbackEntry).siriAnswer;
    },
  };
}
