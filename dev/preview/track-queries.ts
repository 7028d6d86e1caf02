import type { Services } from '@trade-service/mobile/src/services/services.ts';

const pendingQueries = new Set<Promise<unknown>>();

/** Records each running statement, for `waitUntilIdle`. */
export function trackQueries(openDatabase: Services['openDatabase']): Services['openDatabase'] {
  return async (name) => {
    const connection = await openDatabase(name);
    return { query: (sql, parameters) => trackQuery(connection.query(sql, parameters)) };
  };
}

function trackQuery<Rows>(query: Promise<Rows>): Promise<Rows> {
  pendingQueries.add(query);
  return query.finally(() => pendingQueries.delete(query));
}

/** Resolves when no statement is running and React has no render or effect queued. Requests and timers can be pending. */
export async function waitUntilIdle(): Promise<void> {
  do {
    await Promise.allSettled(pendingQueries);
    // A background task runs after React's tasks, whose effects can start more statements.
    await scheduler.postTask(() => undefined, { priority: 'background' });
  } while (pendingQueries.size > 0);
}
