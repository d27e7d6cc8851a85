import { METERS_PER_UNIT } from '@/core/format/units';

export function getDistanceAtPaceM(durationS: number, paceSecondsPerKm: number): number {
  return (durationS * METERS_PER_UNIT.km) / paceSecondsPerKm;
}

export function getDurationAtPaceS(distanceM: number, paceSecondsPerKm: number): number {
  return (distanceM * paceSecondsPerKm) / METERS_PER_UNIT.km;
}
