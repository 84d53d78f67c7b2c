import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import type { FileSystem } from "@/services/photos/fileSystem";
import { getPhotoDirectoryUri, runWithPhotoLock } from "@/services/photos/photoFiles";
import { type Services, useServices } from "@/services/services";
import { useReconcileReminder, useReminderPermissionStore } from "./reminder";
import { clearToasts, showToast } from "./toasts";

/** Pickers and the image manipulator leave copies of photos anywhere in the cache. */
async function clearCacheDirectory(files: FileSystem): Promise<void> {
  const names = await files.list(files.getUri("cache"));
  // The system keeps entries of its own here, which the app may not delete.
  await Promise.allSettled(names.map((name) => files.delete(files.getUri("cache", name))));
}

/** Rejects if no row was erased. Otherwise returns whether the files are gone too. */
export function eraseUserData({ files, repository }: Services): Promise<boolean> {
  return runWithPhotoLock(async () => {
    await repository.write(({ snapshot }) => snapshot.deleteAllRows());
    const results = await Promise.allSettled([
      files.delete(getPhotoDirectoryUri(files)),
      clearCacheDirectory(files),
      repository.compact(),
    ]);
    return results.every(({ status }) => status === "fulfilled");
  });
}

/**
 * Returns a function that drops everything derived from the previous data. The preferences and
 * their launch cache follow the refetched profile.
 */
export function useResetAppState(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { mutate: reconcileReminder } = useReconcileReminder();
  return () => {
    clearToasts();
    useReminderPermissionStore.setState(useReminderPermissionStore.getInitialState());
    reconcileReminder();
    return queryClient.resetQueries();
  };
}

export function useEraseUserData(): UseMutationResult<boolean, Error, void> {
  const services = useServices();
  const resetAppState = useResetAppState();
  return useMutation({
    mutationFn: () => eraseUserData(services),
    async onSuccess(areFilesDeleted) {
      await resetAppState();
      if (areFilesDeleted) return;
      showToast({ kind: "error", message: "Your data is erased, but some files may remain." });
    },
    onError: () =>
      showToast({ kind: "error", message: "We couldn’t erase your data. Nothing has changed." }),
  });
}
