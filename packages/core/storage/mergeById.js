/** Returns the items of `firstItems`, then those of `secondItems` with another id. */
export function mergeById(firstItems, secondItems) {
  const ids = new Set(firstItems.map(item => item.id));
  return [...firstItems, ...secondItems.filter(item => !ids.has(item.id))];
}
