import { type DiaryDraft, resolveDraftDesignId } from "@halfmoon/engine";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/services/services";
import { invalidateScopes } from "../queryClient";
import { type DraftText, updateDraft } from "./drafts";
import {
  type ClosingAction,
  type EditorAction,
  type EditorProblem,
  isPhotoAction,
  performEditorAction,
} from "./editorActions";

interface DiaryEditor {
  /** The stored photos with the note and design that are on screen. */
  draft: DiaryDraft;
  runningAction: EditorAction | undefined;
  problem: EditorProblem | null;
  /** The last write of the note and design failed, so they exist only on screen. */
  isTextUnstored: boolean;
  /** The action that succeeded, after which the editor has to close. */
  closedBy: ClosingAction["kind"] | undefined;
  changeText(changes: Partial<DraftText>): void;
  /** Ignored while another action runs. */
  runAction(action: EditorAction): void;
}

export function useDiaryEditor(storedDraft: DiaryDraft, requestedDesignId?: string): DiaryEditor {
  const services = useServices();
  const queryClient = useQueryClient();
  const [text, setText] = useState<DraftText>({
    note: storedDraft.note,
    designId: resolveDraftDesignId(storedDraft, requestedDesignId),
  });
  const draft = { ...storedDraft, ...text };
  const mutationKey = ["diary", "editorAction", draft.id];

  const textWrite = useMutation({
    mutationFn: (changedText: DraftText) =>
      services.repository.write((tables) => updateDraft(tables, draft.id, changedText)),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ["diary", "draft"] }),
  });

  const actionRun = useMutation({
    mutationKey,
    mutationFn: (action: EditorAction) => performEditorAction(services, draft, action),
    onSuccess: async (problem, action) => {
      if (problem) return;
      await queryClient.invalidateQueries({
        queryKey: ["diary"],
        // A closing editor keeps its data, so that it does not go blank while it slides away.
        predicate: ({ queryKey }) => queryKey[1] !== "editor" || isPhotoAction(action),
      });
      if (!isPhotoAction(action)) await invalidateScopes(queryClient, ["badges"]);
    },
  });

  const { variables: lastAction, data: problem } = actionRun;
  const closingAction =
    lastAction && !isPhotoAction(lastAction) && !problem ? lastAction : undefined;

  return {
    draft,
    runningAction: actionRun.isPending ? lastAction : undefined,
    problem: problem ?? null,
    isTextUnstored: textWrite.isError,
    closedBy: actionRun.isSuccess ? closingAction?.kind : undefined,
    changeText(changes) {
      // A late keystroke, such as an autocorrection, would recreate the draft that was just saved.
      if (closingAction) return;
      const changedText = { ...text, ...changes };
      setText(changedText);
      textWrite.mutate(changedText);
    },
    runAction(action) {
      const isBusy = closingAction !== undefined || queryClient.isMutating({ mutationKey }) > 0;
      if (!isBusy) actionRun.mutate(action);
    },
  };
}
