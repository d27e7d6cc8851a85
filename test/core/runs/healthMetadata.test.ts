import { createHealthMetadata, parseHealthMetadata } from '@/core/runs/healthMetadata';
import { createRun } from '@/test/support/runs';

describe('parseHealthMetadata', () => {
  it('rejects the metadata of another app', () => {
    expect(parseHealthMetadata({ HKIndoorWorkout: false })).toBeNull();
  });

  it('rejects an effort outside 1-10', () => {
    expect(parseHealthMetadata(createHealthMetadata(createRun({ effort: 11 })))).toBeNull();
  });
});
