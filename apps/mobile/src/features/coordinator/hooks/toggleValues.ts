/** Appends `toggledValues` to `values`, or removes them if all are present. */
export function toggleValues<Value>(
  values: Iterable<Value>,
  toggledValues: readonly Value[],
): Set<Value> {
  const result = new Set(values);
  const areAllPresent = toggledValues.every((value) => result.has(value));
  toggledValues.forEach((value) => (areAllPresent ? result.delete(value) : result.add(value)));
  return result;
}
