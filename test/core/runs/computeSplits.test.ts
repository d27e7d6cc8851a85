import { computeSplits } from '@/core/runs/computeSplits';

function createSamples(...pairs) {
  return pairs.map(([elapsedS, distanceM]) => ({ elapsedS, distanceM }));
}

it('interpolates the boundary between two samples', () => {
  const [firstSplit] = computeSplits(createSamples([0, 0], [298, 994], [302, 1006]), 1000);
  expect(firstSplit).toEqual({ distanceM: 1000, durationS: 300 });
});

it('includes a last, partial split', () => {
  const splits = computeSplits(createSamples([0, 0], [450, 1500]), 1000);
  expect(splits.at(-1)).toEqual({ distanceM: 500, durationS: 150 });
});

it('adds no empty split to a run that ends on a boundary', () => {
  expect(computeSplits(createSamples([0, 0], [900, 3000]), 1000)).toHaveLength(3);
});

it('counts a stop on a boundary toward the next split', () => {
  const splits = computeSplits(createSamples([300, 1000], [360, 1000], [660, 2000]), 1000);
  expect(splits.map((split) => split.durationS)).toEqual([300, 360]);
});

it('returns no splits for no samples', () => {
  expect(computeSplits([], 1000)).toEqual([]);
});

it('rejects a split distance of zero', () => {
  expect(() => computeSplits([], 0)).toThrow('splitDistanceM must be positive, received 0');
});
