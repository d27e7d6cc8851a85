import CheapRuler from 'cheap-ruler';
import { type Offset, type Position } from '@/core/tracking/geodesy';

/** Returns the position at `offset` from `origin`, with a longitude from -180 to 180. */
export function translatePosition(origin: Position, offset: Offset): Position {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const [lon, lat] = ruler.offset([origin.lon, origin.lat], offset.eastM, offset.northM);
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}
