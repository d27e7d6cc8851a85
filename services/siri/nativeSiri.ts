import { Settings } from 'react-native';
import { type Siri } from './Siri';

/** Writes the user default that targets/watch/_shared/ScheduleStore.swift reads. */
export const nativeSiri: Siri = {
  async publishSchedule(snapshot) {
    Settings.set({ scheduleSnapshot: JSON.stringify(snapshot) });
  },
};
