import type { ReactNode } from "react";
import { ErrorNotice } from "@/components/ui/Notice";
import type { PhotoSource } from "@/services/photos";
import { useServices } from "@/services/services";
import type { EditorAction, EditorProblem } from "@/state/diary/editorActions";
import { FAILURE_MESSAGES } from "../diaryText";

const MISSING_PHOTO_MESSAGES = {
  beforeMissing: "Add a before photo",
  afterMissing: "Add an after photo",
};

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera:
    "Halfmoon needs permission to use the camera. Allow it in your phone’s settings, or choose a photo from your gallery.",
  gallery:
    "Halfmoon needs permission to open your photos. Allow it in your phone’s settings, or use the camera.",
};

interface ProblemNoticeProps {
  problem: EditorProblem;
  onRetry: (action: EditorAction) => void;
}

export function ProblemNotice({ problem, onRetry }: ProblemNoticeProps): ReactNode {
  const { openSystemSettings } = useServices();

  if (problem.kind === "invalid") {
    // The note field shows its own error.
    if (problem.problem === "noteTooLong") return null;
    return <ErrorNotice message={MISSING_PHOTO_MESSAGES[problem.problem]} />;
  }
  if (problem.kind === "denied") {
    return (
      <ErrorNotice
        message={DENIED_MESSAGES[problem.source]}
        action={{ label: "Open phone settings", onPress: () => void openSystemSettings() }}
      />
    );
  }
  const { failure, action } = problem;
  return (
    <ErrorNotice
      message={
        action.kind === "delete"
          ? "We couldn’t delete this entry. Nothing has changed."
          : FAILURE_MESSAGES[failure]
      }
      action={
        failure === "unreadableImage"
          ? undefined
          : { label: "Try again", onPress: () => onRetry(action) }
      }
    />
  );
}
