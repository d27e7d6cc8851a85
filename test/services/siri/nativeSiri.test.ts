import { Settings } from 'react-native';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { createScheduleSnapshot } from '@/core/watch/createScheduleSnapshot';
import { nativeSiri } from '@/services/siri/nativeSiri';

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: jest.fn(),
}));

it('stores the schedule as JSON text, because user defaults cannot hold its nulls', async () => {
  const snapshot = createScheduleSnapshot(createEmptyTrainingData('km'), '2027-01-04');
  await nativeSiri.publishSchedule(snapshot);
  expect(JSON.parse(Settings.get('scheduleSnapshot'))).toEqual(snapshot);
});
