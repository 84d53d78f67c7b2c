import {
  type DiaryDraft,
  type DraftProblem,
  findDraftProblem,
  type PhotoSlot,
} from "@halfmoon/engine";
import type { PhotoSource } from "@/services/photos";
import type { Services } from "@/services/services";
import { announceBadges } from "../toasts";
import { classifyFailure, type DiaryFailure } from "./failures";
import { attachPhoto, deleteEntry, discardDraft, openPicker, saveEntry } from "./operations";

export type PhotoAction =
  | { kind: "pick"; slot: PhotoSlot; source: PhotoSource }
  | { kind: "attach"; slot: PhotoSlot; pickedUri: string };

/** An action whose success closes the editor. */
export type ClosingAction = { kind: "save" | "discard" | "delete" };

export type EditorAction = PhotoAction | ClosingAction;

export type EditorProblem =
  | { kind: "invalid"; problem: DraftProblem }
  | { kind: "denied"; source: PhotoSource }
  | { kind: "failed"; failure: DiaryFailure; action: EditorAction };

export function isPhotoAction(action: EditorAction): action is PhotoAction {
  return "slot" in action;
}

/** Performs `action` on the `draft` that is on screen. Returns what stopped it, or `null`. */
export async function performEditorAction(
  services: Services,
  draft: DiaryDraft,
  action: EditorAction,
): Promise<EditorProblem | null> {
  const { id: draftId, note, designId } = draft;
  try {
    switch (action.kind) {
      case "pick": {
        const { slot, source } = action;
        const result = await openPicker(services, { draftId, slot }, source, { note, designId });
        if (result.status === "denied") return { kind: "denied", source };
        if (result.status !== "picked") return null;
        return performEditorAction(services, draft, {
          kind: "attach",
          slot,
          pickedUri: result.uri,
        });
      }
      case "attach":
        await attachPhoto(services, { draftId, slot: action.slot }, action.pickedUri);
        return null;
      case "save": {
        const problem = findDraftProblem(draft);
        if (problem) return { kind: "invalid", problem };
        announceBadges(await saveEntry(services, draftId, { note, designId }));
        return null;
      }
      case "discard":
        await discardDraft(services, draftId);
        return null;
      case "delete":
        await deleteEntry(services, draftId);
        return null;
    }
  } catch (error) {
    return { kind: "failed", failure: await classifyFailure(services.files, error), action };
  }
}
