import { estimateEffort } from '@/core/workout/estimateEffort';
import { COMFORTABLE_TRIAL } from '@/core/workout/timeTrial';

describe('estimateEffort', () => {
  it.each([
    ['easy', 5, 1],
    ['easy', 30, 3],
    ['long', 130, 6],
    ['intervals', 42, 8],
    ['race', 240, 10],
  ] as const)('rates a %s workout of %d min as %d', (kind, minuteCount, expected) => {
    expect(estimateEffort({ kind, steps: [] }, minuteCount * 60)).toBe(expected);
  });

  it('rates a new runner’s comfortable trial as moderate', () => {
    expect(estimateEffort(COMFORTABLE_TRIAL, 45 * 60)).toBe(5);
  });
});
