import fc from 'fast-check';
import compact from 'lodash/compact';
import { createHeartRateChart, createPaceChart } from '@/core/runs/analysis/charts';
import { createSeries } from '@/core/runs/analysis/series';
import { listTargetBands } from '@/core/runs/analysis/targets';
import { createRun } from '@/test/support/runs';

function createCharts(options, units: 'km' | 'mi' = 'km') {
  const run = createRun(options);
  const series = createSeries(run);
  return {
    pace: createPaceChart(series, listTargetBands(run), units),
    heartRate: createHeartRateChart(series, units),
  };
}

function listLabels(axis) {
  return axis.ticks.map((tick) => tick.label);
}

describe('createPaceChart', () => {
  const progression = [
    { distanceM: 3000, paceSecondsPerKm: 390 },
    { distanceM: 4000, paceSecondsPerKm: 300 },
  ];

  it('labels the pace axis with round paces', () => {
    const { pace } = createCharts({ segments: progression });

    expect(listLabels(pace?.yAxis)).toEqual(['5:00', '5:30', '6:00', '6:30']);
  });

  it('puts faster paces at the top', () => {
    const [bottomS, topS] = createCharts({ segments: progression }).pace.yAxis.domain;

    expect(topS).toBeLessThan(bottomS);
  });

  it('plots minutes per mile for a runner who uses miles', () => {
    const { pace } = createCharts({ segments: progression }, 'mi');

    expect(listLabels(pace?.yAxis)).toEqual(['8:00', '9:00', '10:00']);
  });

  it.each([
    ['km', ['0', '2', '4', '6 km']],
    ['mi', ['0', '1', '2', '3', '4 mi']],
  ] as const)('labels the distance axis in %s', (units, expectedLabels) => {
    const { pace } = createCharts({ segments: progression }, units);

    expect(listLabels(pace?.xAxis)).toEqual(expectedLabels);
  });

  it('is not flattened by a five-minute stop', () => {
    const segments = [progression[0], { distanceM: 0, durationS: 300 }, progression[1]];

    expect(listLabels(createCharts({ segments }).pace?.yAxis).at(-1)).toBe('6:30');
  });

  it('draws a target band over the distance of its step', () => {
    const { pace } = createCharts({
      segments: [
        { distanceM: 1000, step: { type: 'warmup', paceMin: 375, paceMax: 405 } },
        { distanceM: 3000, step: { paceMin: 318, paceMax: 330 } },
      ],
    });

    expect(pace?.bands).toEqual([{ xExtent: [1000, 4000], yExtent: [318, 330] }]);
  });

  it('keeps a missed target in view', () => {
    const segments = [{ distanceM: 3000, step: { paceMin: 420, paceMax: 450 } }];

    expect(createCharts({ segments }).pace?.yAxis.domain[0]).toBeGreaterThan(450);
  });

  it('returns null for a run without distance', () => {
    expect(createCharts({ segments: [{ distanceM: 0, durationS: 600 }] }).pace).toBeNull();
  });
});

describe('createHeartRateChart', () => {
  it('plots against time when the run has no distance', () => {
    const { heartRate } = createCharts({ segments: [{ distanceM: 0, durationS: 1800 }] });

    expect(listLabels(heartRate?.xAxis)).toEqual(['0:00', '10:00', '20:00', '30:00']);
  });

  it('gives a constant heart rate an axis of 20 bpm', () => {
    expect(createCharts({}).heartRate?.yAxis.domain).toEqual([140, 160]);
  });

  it('returns null for a run without heart rate', () => {
    expect(createCharts({ hasHeartRate: false }).heartRate).toBeNull();
  });
});

describe('any mix of running, standing, pauses and skipped steps', () => {
  const segmentArbitrary = fc.record({
    distanceM: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 600 })),
    durationS: fc.integer({ min: 1, max: 200 }),
    isPaused: fc.boolean(),
    step: fc.constant({ paceMin: 318, paceMax: 330 }),
  });

  it('gives the charts finite values', () => {
    fc.assert(
      fc.property(fc.array(segmentArbitrary, { maxLength: 6 }), (segments) => {
        const values = compact(Object.values(createCharts({ segments }))).flatMap((chart) => [
          ...chart.xAxis.domain,
          ...chart.yAxis.domain,
          ...chart.points.flatMap(({ x, y }) => [x, y ?? 0]),
        ]);
        expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
    );
  });
});
