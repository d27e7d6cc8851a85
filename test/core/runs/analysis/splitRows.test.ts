import { listSplitRows } from '@/core/runs/analysis/splitRows';
import { createRun } from '@/test/support/runs';

function listKilometerRows(segments) {
  return listSplitRows(createRun({ segments }).samples, 'km');
}

describe('listSplitRows', () => {
  const fastFinish = [
    { distanceM: 1000, paceSecondsPerKm: 360, heartRateBpm: 140 },
    { distanceM: 1000, paceSecondsPerKm: 330, heartRateBpm: 155 },
    { distanceM: 500, paceSecondsPerKm: 300, heartRateBpm: 170 },
  ];

  it('gives each split its pace and heart rate', () => {
    expect(listKilometerRows(fastFinish)).toMatchObject(fastFinish);
  });

  it('marks the fastest full split, not a faster remainder', () => {
    expect(listKilometerRows(fastFinish).map((row) => row.isFastest)).toEqual([false, true, false]);
  });

  it('gives faster splits longer bars', () => {
    const [slowerRow, fasterRow] = listKilometerRows(fastFinish);

    expect(fasterRow.barFraction).toBeGreaterThan(slowerRow.barFraction);
  });

  it('draws splits that are two seconds apart almost equally long', () => {
    const [slowerRow] = listKilometerRows([
      { distanceM: 1000, paceSecondsPerKm: 302 },
      { distanceM: 1000, paceSecondsPerKm: 300 },
    ]);

    expect(slowerRow.barFraction).toBeGreaterThan(0.95);
  });

  it('omits the few meters after the last split', () => {
    expect(listKilometerRows([{ distanceM: 3015 }])).toHaveLength(3);
  });
});
