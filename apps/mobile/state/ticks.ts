import { type UseQueryResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/services/services";
import type { TableOperation } from "@/storage/repository";
import type { Tables } from "@/storage/tables";
import { awardBadges } from "./badges";
import { invalidateScopes, type ScopedQueryKey } from "./queryClient";
import { useRepositoryQuery } from "./repositoryHooks";
import { announceBadges, showSaveError } from "./toasts";

interface TickSource<Key> {
  queryKey: ScopedQueryKey;
  read: TableOperation<Key[]>;
  write: (tables: Tables, keys: readonly Key[], isTicked: boolean) => Promise<void>;
}

interface TickChange<Key> {
  keys: readonly Key[];
  isTicked: boolean;
}

export type SetTicked<Key> = (change: TickChange<Key>) => void;

export interface Ticks<Key> {
  query: UseQueryResult<Key[]>;
  /** Keeps its identity across renders. */
  setTicked: SetTicked<Key>;
}

function applyTickChange<Key>(tickedKeys: Key[], { keys, isTicked }: TickChange<Key>): Key[] {
  const otherKeys = tickedKeys.filter((key) => !keys.includes(key));
  return isTicked ? [...otherKeys, ...keys] : otherKeys;
}

/** A stored checklist. A tick shows at once, and reverts with an error message if its write fails. */
export function useTicks<Key>({ queryKey, read, write }: TickSource<Key>): Ticks<Key> {
  const { repository, clock } = useServices();
  const queryClient = useQueryClient();
  const query = useRepositoryQuery(queryKey, read);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ keys, isTicked }: TickChange<Key>) =>
      repository.write(async (tables) => {
        await write(tables, keys, isTicked);
        return awardBadges(tables, clock.getNow().toISOString());
      }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Key[]>(queryKey, (keys = []) => applyTickChange(keys, change));
    },
    onSuccess: announceBadges,
    onError: showSaveError,
    onSettled: () => {
      // A refetch before the last write would briefly undo the ticks that are still queued.
      const isLastWrite = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastWrite) void invalidateScopes(queryClient, [queryKey[0], "badges"]);
    },
  });
  return { query, setTicked: mutate };
}
