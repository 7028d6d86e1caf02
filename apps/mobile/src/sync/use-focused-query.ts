import { useIsFocused } from 'expo-router';
import type { LocalReader } from '../database/local-schema.ts';
import type { QueryState } from '../ui/states/query-view.tsx';
import { useLiveQuery } from './use-live-query.ts';

/** Like `useLiveQuery`, but keeps its last result while the screen is hidden, so a costly query slows no other screen. */
export function useFocusedQuery<Parameters, Data>(
  query: (reader: LocalReader, parameters: Parameters) => Promise<Data>,
  parameters: Parameters,
): QueryState<Data> {
  return useLiveQuery<Parameters, Data>(query, parameters, { isSuspended: !useIsFocused() });
}
