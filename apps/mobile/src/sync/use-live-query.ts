import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import { parseJsonText, toJsonText } from '../database/json-text.ts';
import type { LocalReader } from '../database/local-schema.ts';
import type { QueryState } from '../ui/states/query-view.tsx';
import { useAccount } from './account-context.ts';

const PAGE_ROW_COUNT = 40;

/**
 * Returns the result of `query`, kept current as the tables that it reads change.
 * `query` must be a module-level function, and `parameters` plain JSON. While new parameters load, the last result stays,
 * as it does while `isSuspended`.
 */
export function useLiveQuery<Parameters, Data>(
  query: (reader: LocalReader, parameters: Parameters) => Promise<Data>,
  parameters: Parameters,
  { isSuspended = false } = {},
): QueryState<Data> {
  const { database } = useAccount();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const parametersText = toJsonText(parameters);

  useEffect(() => {
    if (isSuspended) return;
    return database.watch((reader) => query(reader, parseJsonText(parametersText)), {
      onResult(data) {
        const nextState = { status: 'success', data } as const;
        setState((previousState) => (isEqual(previousState, nextState) ? previousState : nextState));
      },
      onError(error) {
        console.error(`Query ${query.name} failed`, error);
        setState({ status: 'error', retry: () => setAttemptCount(attemptCount + 1) });
      },
    });
  }, [database, query, parametersText, attemptCount, isSuspended]);
  return state;
}

export type PagedQueryState<Row> = QueryState<Row[]> & { hasMore: boolean; loadMore: () => void };

/** Like `useLiveQuery`, for a list whose `limit` grows each time `loadMore` is called at its end. */
export function usePagedQuery<Parameters, Row>(
  query: (reader: LocalReader, parameters: Parameters & { limit: number }) => Promise<Row[]>,
  parameters: Parameters,
): PagedQueryState<Row> {
  const [limit, setLimit] = useState(PAGE_ROW_COUNT);
  const state = useLiveQuery(query, { ...parameters, limit });
  const hasMore = state.status === 'success' && state.data.length === limit;
  return { ...state, hasMore, loadMore: () => setLimit(hasMore ? limit + PAGE_ROW_COUNT : limit) };
}
