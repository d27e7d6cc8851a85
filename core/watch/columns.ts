import * as z from 'zod/mini';

// The run log and the run message hold samples and route points as one array per field. As objects,
// the text of a long run is more than twice as large and exceeds the engine's heap budget.

type ItemSchema<Item> = z.ZodMiniObject & z.ZodMiniType<Item>;

/** Returns a column of values for each field of `itemSchema`, in the order of those fields. */
export function packColumns<Item extends Record<string, unknown>>(
  itemSchema: ItemSchema<Item>,
  items: Item[],
): unknown[][] {
  return Object.keys(itemSchema.shape).map((fieldName) => items.map((item) => item[fieldName]));
}

/** Returns the schema that converts the result of `packColumns` back to valid items. */
export function createColumnsSchema<Item>(itemSchema: ItemSchema<Item>): z.ZodMiniType<Item[]> {
  const fieldNames = Object.keys(itemSchema.shape);
  function unpackColumns(columns: unknown[][]): unknown {
    return columns[0].map((_value, itemIndex) =>
      Object.fromEntries(fieldNames.map((name, index) => [name, columns[index][itemIndex]])),
    );
  }
  const columnsSchema = z.array(z.array(z.unknown())).check(z.length(fieldNames.length));
  return z.pipe(z.pipe(columnsSchema, z.transform(unpackColumns)), z.array(itemSchema));
}
