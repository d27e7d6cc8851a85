import { csvParse, type DSVRowString } from 'd3-dsv';
import mapValues from 'lodash/mapValues';
import * as z from 'zod/mini';
import { type LocationSample } from '@/core/tracking/tracker';

/** Line 1 is the header. */
const FIRST_ROW_LINE_NUMBER = 2;

function createRangeSchema(min: number, max: number): z.ZodMiniType<number> {
  const error = `a number from ${min} to ${max}`;
  return z.coerce.number(error).check(z.gte(min, error), z.lte(max, error));
}

const numberSchema = z.coerce.number('a number');

const csvRowSchema = z.object({
  elapsed_s: numberSchema,
  lat: z.optional(createRangeSchema(-90, 90)),
  lon: z.optional(createRangeSchema(-180, 180)),
  horizontal_accuracy_m: z.optional(numberSchema),
  speed_mps: z.optional(numberSchema),
  heart_rate_bpm: z.optional(numberSchema),
  device_distance_m: z.optional(numberSchema),
  event: z.optional(z.enum(['pause', 'resume'], '"pause" or "resume"')),
});

export interface RecordedRow {
  /** Seconds since the start of the recording, pauses included. */
  elapsedS: number;
  /** Null when the row has no position. */
  location: LocationSample | null;
  heartRateBpm: number | null;
  /** The recording device's own distance, which not every device accumulates. */
  deviceDistanceM: number | null;
  event: 'pause' | 'resume' | null;
}

function parseRow(cells: DSVRowString, lineNumber: number): RecordedRow {
  const result = csvRowSchema.safeParse(mapValues(cells, (cell) => cell.trim() || undefined));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    throw new SyntaxError(
      `Line ${lineNumber}, column ${column}: expected ${message}, received "${cells[column]}"`,
    );
  }
  const { elapsed_s: elapsedS, lat, lon, ...row } = result.data;
  const horizontalAccuracyM = row.horizontal_accuracy_m ?? null;
  const speedMps = row.speed_mps ?? null;
  const hasPosition = lat !== undefined && lon !== undefined;
  return {
    elapsedS,
    location: hasPosition ? { elapsedS, lat, lon, horizontalAccuracyM, speedMps } : null,
    heartRateBpm: row.heart_rate_bpm ?? null,
    deviceDistanceM: row.device_distance_m ?? null,
    event: row.event ?? null,
  };
}

/**
 * Parses a recorded run from CSV with the columns of `csvRowSchema`. Other columns are ignored.
 * Throws a `SyntaxError` that names the line and column of the first invalid cell.
 */
export function parseRecordedRun(text: string): RecordedRow[] {
  const rows = csvParse(text.trimEnd());
  const missingColumn = Object.keys(csvRowSchema.shape).find(
    (column) => !rows.columns.includes(column),
  );
  if (missingColumn) throw new SyntaxError(`Line 1: the header has no column ${missingColumn}`);
  if (rows.length === 0) throw new SyntaxError('Line 2: expected a row after the header');
  return rows.map((cells, index) => parseRow(cells, FIRST_ROW_LINE_NUMBER + index));
}
