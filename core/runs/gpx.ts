import XmlBuilder from 'fast-xml-builder';
import round from 'lodash/round';
import { getLocalDate } from '@/core/calendar/timestamp';
import { COORDINATE_DECIMAL_COUNT } from '@/core/tracking/geodesy';
import { getText } from '@/i18n';
import { splitRouteAtPauses } from './analysis/continuousSegments';
import { findNearestInTime } from './analysis/timeline';
import { convertToEpochMs } from './clockTime';
import { type RoutePoint, type RunRecord } from './schema';

const ROOT_END_TAG = '</gpx>';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';

const EMPTY_DOCUMENT = {
  '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
  gpx: {
    '@_version': '1.1',
    '@_creator': 'Pacenote',
    '@_xmlns': GPX_NAMESPACE,
    '@_xmlns:gpxtpx': EXTENSION_NAMESPACE,
    '@_xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
    '@_xsi:schemaLocation': `${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd`,
  },
};

type XmlElement = Record<string, unknown>;

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false });

/** GPX allows longitude -180 but not 180, and no exponent notation. */
function formatCoordinate(degrees: number): string {
  const roundedDegrees = round(degrees, COORDINATE_DECIMAL_COUNT);
  return (roundedDegrees === 180 ? -180 : roundedDegrees).toFixed(COORDINATE_DECIMAL_COUNT);
}

function createTrackPoint(run: RunRecord, { lat, lon, t }: RoutePoint): XmlElement {
  const heartRateBpm = findNearestInTime(run.samples, t)?.heartRateBpm;
  return {
    '@_lat': formatCoordinate(lat),
    '@_lon': formatCoordinate(lon),
    time: new Date(convertToEpochMs(run, t)).toISOString(),
    extensions: heartRateBpm
      ? { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': heartRateBpm } }
      : undefined,
  };
}

function createTrack(run: RunRecord): XmlElement {
  return {
    name: getTrackName(run),
    type: 'running',
    trkseg: splitRouteAtPauses(run).map((route) => ({
      trkpt: route.map((point) => createTrackPoint(run, point)),
    })),
  };
}

export function getTrackName({ kind, start }: RunRecord): string {
  return `${getText(`workout.kind.${kind}`)} ${getLocalDate(start)}`;
}

/** Yields a GPX 1.1 document in chunks. It reads one run at a time, and each becomes a track. */
export async function* serializeGpx(
  runs: Iterable<RunRecord> | AsyncIterable<RunRecord>,
): AsyncGenerator<string> {
  yield xmlBuilder.build(EMPTY_DOCUMENT).replace(ROOT_END_TAG, '');
  for await (const run of runs) yield xmlBuilder.build({ trk: createTrack(run) });
  yield ROOT_END_TAG;
}
