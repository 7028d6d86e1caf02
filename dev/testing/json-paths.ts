export type JsonPath = string[];

/** Returns each value that is neither an object nor an array, with its path. */
export function listLeaves(value: unknown, path: JsonPath = []): { path: JsonPath; value: unknown }[] {
  if (typeof value !== 'object' || value === null) return [{ path, value }];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

/** Returns a copy of `root` with `replacement` at `path`. */
export function replaceAtPath(root: unknown, [key, ...rest]: JsonPath, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  if (typeof root !== 'object' || root === null) throw new Error(`Value has no key ${key}`);
  const entries = Object.entries(root).map(([name, child]): [string, unknown] => [
    name,
    name === key ? replaceAtPath(child, rest, replacement) : child,
  ]);
  return Array.isArray(root) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}
