import * as z from 'zod/mini';

// The run log and the run message hold samples and route points as rows of values. With field
// names, the text of a long run is three times as large and exceeds the engine's heap budget.

/** Returns the values of each item, in the order of the fields of `itemSchema`. */
export function packRows<Item extends Record<string, unknown>>(
  itemSchema: z.ZodMiniObject & z.ZodMiniType<Item>,
  items: Item[],
): unknown[][] {
  const fieldNames = Object.keys(itemSchema.shape);
  return items.map((item) => fieldNames.map((fieldName) => item[fieldName]));
}

/** Returns the schema that converts the result of `packRows` back to valid items. */
export function createRowsSchema<Item>(
  itemSchema: z.ZodMiniObject & z.ZodMiniType<Item>,
): z.ZodMiniType<Item[]> {
  const fieldNames = Object.keys(itemSchema.shape);
  function unpackRow(row: unknown): unknown {
    return Array.isArray(row)
      ? Object.fromEntries(fieldNames.map((fieldName, index) => [fieldName, row[index]]))
      : null;
  }
  return z.array(z.pipe(z.transform(unpackRow), itemSchema));
}
