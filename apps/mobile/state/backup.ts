import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { Manifest } from "@/backup/manifest";
import type { ProgressOptions } from "@/backup/progress";
import { type Services, useServices } from "@/services/services";
import type { RowCounts } from "@/storage/tables/snapshot";
import { sweepOrphanPhotos } from "./diary/photoStorage";
import { useResetAppState } from "./erase";

export interface CheckedBackup {
  fileUri: string;
  manifest: Manifest;
}

type ProgressMutation<Result, Input = void> = UseMutationResult<Result, Error, Input> & {
  /** From 0 to 1, or `null` while no work is being measured. */
  progress: number | null;
};

/** Defers the evaluation of fflate and Zod from launch to the first use. */
function loadBackupModule(): typeof import("@/backup") {
  return require("@/backup");
}

/** A mutation that reports progress. Its signal aborts on the next call and on unmount. */
function useProgressMutation<Result, Input = void>(
  runOperation: (options: ProgressOptions, input: Input) => Promise<Result>,
): ProgressMutation<Result, Input> {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(input: Input) {
      controller.current?.abort();
      controller.current = new AbortController();
      return runOperation({ signal: controller.current.signal, onProgress: setProgress }, input);
    },
    onMutate: () => setProgress(null),
  });
  return { ...mutation, progress: mutation.isPending ? progress : null };
}

export function useRowCounts(): UseQueryResult<RowCounts> {
  const { repository } = useServices();
  // Every kind of write changes the counts, so they are read anew on each mount.
  return useQuery({
    queryKey: ["profile", "rowCounts"],
    queryFn: () => repository.read(({ snapshot }) => snapshot.countRows()),
    gcTime: 0,
  });
}

export function useSaveBackup(): ProgressMutation<void> {
  const services = useServices();
  return useProgressMutation(async (options) => {
    const { writeBackup } = loadBackupModule();
    const fileUri = await writeBackup(services, options);
    options.onProgress(1);
    await services.sharing.shareFile(fileUri, "application/zip");
  });
}

/** Opens the file picker and checks the picked file. The data is `null` after a cancelled picker. */
export function usePickBackup(): ProgressMutation<CheckedBackup | null> {
  const { filePicker, files } = useServices();
  return useProgressMutation(async (options) => {
    const fileUri = await filePicker.pickFile();
    if (fileUri === null) return null;
    // The signal aborts on the next pick and on unmount, after which the file is not needed.
    options.signal.addEventListener("abort", () => {
      void Promise.allSettled([filePicker.releaseFile(fileUri)]);
    });
    const { checkBackup } = loadBackupModule();
    return { fileUri, manifest: await checkBackup(files, fileUri, options) };
  });
}

/** Permission does not move to a new phone with the setting, so it is requested again. */
async function requestReminderPermission({
  repository,
  reminderScheduler,
}: Services): Promise<void> {
  const { reminderOn } = await repository.read((tables) => tables.profile.get());
  if (reminderOn) await reminderScheduler.requestPermission();
}

export function useRestoreBackup(): ProgressMutation<void, CheckedBackup> {
  const services = useServices();
  const resetAppState = useResetAppState();
  return useProgressMutation(async (options, { fileUri }) => {
    const { restoreBackup } = loadBackupModule();
    // If this sweep fails, the one in `DiaryEffects` deletes the same files.
    await restoreBackup(services, fileUri, options).finally(() =>
      Promise.allSettled([sweepOrphanPhotos(services)]),
    );
    await Promise.allSettled([requestReminderPermission(services)]);
    await resetAppState();
  });
}
