import type { Services } from "@/services/services";
import { classifyFailure, type DiaryFailure, PhotoError } from "./failures";
import { attachPhoto, clearPendingSlot } from "./operations";

interface PhotoRecovery {
  draftId: string;
  failure: DiaryFailure | null;
}

/**
 * Finishes a pick that Android interrupted by killing the app. Returns `null` if there was none,
 * or if it was canceled.
 */
export async function recoverPendingPhoto(services: Services): Promise<PhotoRecovery | null> {
  const draft = await services.repository.read(({ diary }) => diary.findDraftWithPendingSlot());
  if (!draft?.pendingSlot) return null;

  const { id: draftId, pendingSlot: slot } = draft;
  try {
    const pickedUri = await services.photoPicker.takePendingPhoto().catch((cause) => {
      throw new PhotoError("pickerFailed", cause);
    });
    if (!pickedUri) return null;
    await attachPhoto(services, { draftId, slot }, pickedUri);
    return { draftId, failure: null };
  } catch (error) {
    return { draftId, failure: await classifyFailure(services.files, error) };
  } finally {
    await Promise.allSettled([clearPendingSlot(services, draftId)]);
  }
}
