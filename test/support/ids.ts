/** Returns a function that creates sequential, valid UUIDs. `prefix` separates two sequences. */
export function createIdGenerator(prefix = 0) {
  let idCount = 0;
  return function createId() {
    idCount += 1;
    return `${String(prefix).padStart(8, '0')}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
