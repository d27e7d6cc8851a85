/** Processes `items` in order. A failure does not stop the rest: the first is thrown at the end. */
export async function processEachItem<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await processItem(item).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
