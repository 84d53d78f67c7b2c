import { NEW_ENTRY_DRAFT_ID } from "@halfmoon/engine";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AppState } from "react-native";
import { type Services, useServices } from "@/services/services";
import { recoverPendingPhoto } from "@/state/diary/pendingPhoto";
import { sweepOrphanPhotos } from "@/state/diary/photoStorage";
import { invalidateScopes } from "@/state/queryClient";
import { showToast } from "@/state/toasts";
import { FAILURE_MESSAGES } from "./diaryText";

async function resumeInterruptedPick(services: Services, queryClient: QueryClient): Promise<void> {
  const recovery = await recoverPendingPhoto(services);
  if (!recovery) return;
  const { draftId, failure } = recovery;
  if (failure) showToast({ kind: "error", message: FAILURE_MESSAGES[failure] });
  await invalidateScopes(queryClient, ["diary"]);
  router.navigate(
    draftId === NEW_ENTRY_DRAFT_ID ? "/diary/edit" : `/diary/edit?entryId=${draftId}`,
  );
}

/** Housekeeping once per launch. Either job that fails is tried again at the next launch. */
export function DiaryEffects(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    void Promise.allSettled([resumeInterruptedPick(services, queryClient)]);
  }, [services, queryClient]);

  useEffect(() => {
    // Listing thousands of files blocks the JavaScript thread, so it waits until no screen shows.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "background") return;
      subscription.remove();
      void Promise.allSettled([sweepOrphanPhotos(services)]);
    });
    return () => subscription.remove();
  }, [services]);

  return null;
}
