import { getScaleBar, listSplitMarkers } from '@/core/runs/analysis/routeAnnotations';
import { createEastwardRun, projectRun } from './routes';

describe('listSplitMarkers', () => {
  function listMarkers(segments, units: 'km' | 'mi' = 'km') {
    const run = createEastwardRun(segments);
    return listSplitMarkers(run.samples, projectRun(run), units);
  }

  function listMarkerNumbers(segments) {
    return listMarkers(segments).map((marker) => marker.splitNumber);
  }

  it.each([
    ['km', [120, 240]],
    ['mi', [193]],
  ] as const)('marks where each %s ended', (units, expectedXs) => {
    const markers = listMarkers([{ distanceM: 2500 }], units);

    expect(markers.map(({ x }) => Math.round(x))).toEqual(expectedXs);
  });

  it('marks every fifth kilometer of a long run', () => {
    expect(listMarkerNumbers([{ distanceM: 28_000 }])).toEqual([5, 10, 15, 20, 25]);
  });

  it('omits a marker that would cover the finish', () => {
    expect(listMarkerNumbers([{ distanceM: 3020 }])).toEqual([1, 2]);
  });

  it('omits a marker inside a GPS gap', () => {
    const segments = [{ distanceM: 800 }, { distanceM: 400, hasGps: false }, { distanceM: 1300 }];

    expect(listMarkerNumbers(segments)).toEqual([2]);
  });
});

describe('getScaleBar', () => {
  it.each([
    [0.1, 'km', '500 m', 50],
    [0.01, 'km', '5 km', 50],
    [1, 'mi', '200 ft', 60.96],
    [0.1, 'mi', '0.5 mi', 80.47],
  ] as const)('at %d pt/m in %s is %s', (unitsPerM, units, label, width) => {
    expect(getScaleBar(unitsPerM, units)).toEqual({ label, width: expect.closeTo(width) });
  });
});
