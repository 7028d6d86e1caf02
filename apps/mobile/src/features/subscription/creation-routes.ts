const otherCreationRouteNames = new Set([
  'billing',
  'clients/import/contacts',
  'clients/import/csv',
  'jobs/[jobId]/deposit',
]);

/** Returns true for a screen that exists only to create or send. `name` is its file's path under `app/(account)`. */
export function isCreationRoute({ name, params = {} }: { name: string; params?: object }): boolean {
  return name.endsWith('/new') || 'isNew' in params || otherCreationRouteNames.has(name);
}
