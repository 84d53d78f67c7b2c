import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, which changes only through mutations that invalidate them.
      queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** The first element of every query key. A mutation invalidates by scope. */
export type QueryScope =
  | "profile"
  | "starterSet"
  | "session"
  | "attempts"
  | "progress"
  | "badges"
  | "kit"
  | "stepTicks"
  | "selfCheck"
  | "diary";

export type ScopedQueryKey = readonly [QueryScope, ...unknown[]];

export async function invalidateScopes(
  queryClient: QueryClient,
  scopes: readonly QueryScope[],
): Promise<void> {
  await Promise.all(scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] })));
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Joins queries into one that has data once all of them do. */
export function combineQueries<Data extends object>(
  queries: { [Name in keyof Data]: QueryState<Data[Name]> },
): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const hasAllData = entries.every(([, { data }]) => data !== undefined);
  return {
    data: hasAllData
      ? (Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as Data)
      : undefined,
    error: entries.find(([, { error }]) => error)?.[1].error ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
