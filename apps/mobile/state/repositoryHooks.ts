import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useServices } from "@/services/services";
import type { TableOperation } from "@/storage/repository";
import type { Tables } from "@/storage/tables";
import { invalidateScopes, type QueryScope, type ScopedQueryKey } from "./queryClient";

export interface RepositoryQuery<Result> {
  queryKey: ScopedQueryKey;
  read: TableOperation<Result>;
}

export function useRepositoryQuery<Result>(
  queryKey: ScopedQueryKey,
  read: TableOperation<Result>,
): UseQueryResult<Result> {
  const { repository } = useServices();
  return useQuery({ queryKey, queryFn: () => repository.read(read) });
}

interface RepositoryMutationOptions<Input, Result> {
  /** Runs in one transaction. */
  write: (tables: Tables, input: Input) => Promise<Result>;
  invalidatedScopes: readonly QueryScope[];
  onSuccess?: (result: Result) => void;
  onError?: () => void;
}

/** The mutation stays pending until the invalidated queries have refetched. */
export function useRepositoryMutation<Input, Result>({
  write,
  invalidatedScopes,
  onSuccess,
  onError,
}: RepositoryMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => repository.write((tables) => write(tables, input)),
    onSuccess: (result) => {
      onSuccess?.(result);
      return invalidateScopes(queryClient, invalidatedScopes);
    },
    onError,
  });
}
