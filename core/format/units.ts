export const UNITS = ['km', 'mi'] as const;

export type Units = (typeof UNITS)[number];

export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** A formatted number and its unit, kept apart so that a screen can style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}
