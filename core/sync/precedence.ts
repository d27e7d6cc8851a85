import type * as z from 'zod/mini';

type Criterion<Value> = (value: Value) => boolean | number | string;

/** Returns the winner and the loser. The first criterion that differs decides, and higher wins. */
export function orderByPrecedence<Value>(
  left: Value,
  right: Value,
  criteria: Criterion<Value>[],
): [winner: Value, loser: Value] {
  for (const getRank of criteria) {
    const leftRank = getRank(left);
    const rightRank = getRank(right);
    if (leftRank !== rightRank) return leftRank > rightRank ? [left, right] : [right, left];
  }
  return [left, right];
}

/** Breaks a tie in the same way on every device, because `schema` fixes the order of the keys. */
export function serializeCanonically<Value>(schema: z.ZodMiniType<Value>, value: Value): string {
  return JSON.stringify(schema.parse(value));
}
