/** Returns the value that all of `values` share, or undefined if there are none or they differ. */
export function getUniqueValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
