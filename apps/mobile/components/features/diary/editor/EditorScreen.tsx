import { findDesign } from "@halfmoon/content";
import { findDraftProblem, hasDraftChanges, PHOTO_SLOTS } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard, type ScrollViewInstance, StyleSheet, View } from "react-native";
import { goBack } from "@/components/layout/goBack";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { DraftDetails } from "@/state/diary/drafts";
import { type EditorAction, isPhotoAction } from "@/state/diary/editorActions";
import { useDiaryEditor } from "@/state/diary/useDiaryEditor";
import { spacing } from "@/theme/tokens";
import { findLinkedDesign } from "../linkedDesign";
import { CONFIRMATION_TEXT } from "./confirmationText";
import { DesignField } from "./DesignField";
import { DesignSheet } from "./DesignSheet";
import { EditorFrame } from "./EditorFrame";
import { LeaveGuard } from "./LeaveGuard";
import { NoteField } from "./NoteField";
import { PhotoField } from "./PhotoField";
import { ProblemNotice } from "./ProblemNotice";

type SheetName = "design" | "discard" | "delete";

interface EditorScreenProps {
  details: DraftDetails;
  /** The design whose "Log practice" opened the editor. */
  requestedDesignId?: string;
}

export function EditorScreen({ details, requestedDesignId }: EditorScreenProps): ReactNode {
  const { entry } = details;
  const requestedDesign = requestedDesignId ? findDesign(requestedDesignId) : undefined;
  const editor = useDiaryEditor(details.draft, requestedDesign?.id);
  const { draft, problem, runningAction, closedBy, changeText } = editor;
  const [openSheet, setOpenSheet] = useState<SheetName>();
  // Set if the editor resumed a draft of another design than the requested one.
  const [offeredDesign] = useState(
    requestedDesign?.id === draft.designId ? undefined : requestedDesign,
  );
  const scrollRef = useRef<ScrollViewInstance>(null);
  const design = findLinkedDesign(draft);
  const busySlot = runningAction && isPhotoAction(runningAction) ? runningAction.slot : undefined;
  const isNewEntry = entry === null;
  const invalidField = problem?.kind === "invalid" ? problem.problem : undefined;

  useEffect(() => {
    if (invalidField === "noteTooLong") scrollRef.current?.scrollToEnd();
    else if (problem) scrollRef.current?.scrollTo({ y: 0 });
  }, [problem, invalidField]);

  useEffect(() => {
    // The deleted entry's own screen lies under the editor.
    if (closedBy === "delete") router.dismiss(2);
    else if (closedBy === "save" && isNewEntry) router.dismissTo("/diary");
    else if (closedBy) goBack();
  }, [closedBy, isNewEntry]);

  function runAction(action: EditorAction): void {
    Keyboard.dismiss();
    editor.runAction(action);
  }

  function showSheet(sheet: SheetName): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  const deleteButton = entry && (
    <IconButton icon="trash-outline" label="Delete entry" onPress={() => showSheet("delete")} />
  );
  const footer = (
    <View style={styles.row}>
      {hasDraftChanges(draft, entry) && (
        <Button variant="secondary" label="Discard" onPress={() => showSheet("discard")} />
      )}
      <Button
        label="Save"
        isBusy={runningAction?.kind === "save"}
        isDisabled={runningAction !== undefined && runningAction.kind !== "save"}
        onPress={() => runAction({ kind: "save" })}
        style={styles.save}
      />
    </View>
  );

  return (
    <>
      <EditorFrame
        header={<StackHeader title={entry ? "Edit entry" : "New entry"} action={deleteButton} />}
        footer={footer}
        scrollRef={scrollRef}
      >
        {offeredDesign && offeredDesign.id !== draft.designId && (
          <Notice
            tone="info"
            icon="information-circle-outline"
            title="You have an unfinished entry"
            message={`Save or discard it before you log ${offeredDesign.name}, or switch its design.`}
            action={{
              label: `Switch to ${offeredDesign.name}`,
              onPress: () => changeText({ designId: offeredDesign.id }),
            }}
          />
        )}
        <View style={styles.row}>
          {PHOTO_SLOTS.map((slot) => (
            <PhotoField
              key={slot}
              slot={slot}
              fileName={draft[`${slot}Uri`]}
              isBusy={slot === busySlot}
              isInvalid={invalidField === `${slot}Missing`}
              onPick={(source) => runAction({ kind: "pick", slot, source })}
            />
          ))}
        </View>
        {problem && <ProblemNotice problem={problem} onRetry={runAction} />}
        {!problem && findDraftProblem(draft) === "afterMissing" && (
          <Text variant="secondary" color="textSecondary">
            Take your time. This draft will be here when your nails are done.
          </Text>
        )}
        <DesignField design={design} onPress={() => showSheet("design")} />
        <NoteField
          note={draft.note}
          isUnstored={editor.isTextUnstored}
          onChange={(note) => changeText({ note })}
          onFocus={() => scrollRef.current?.scrollToEnd()}
        />
      </EditorFrame>
      <DesignSheet
        isOpen={openSheet === "design"}
        selectedId={design?.id}
        onSelect={(designId) => changeText({ designId })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        {...CONFIRMATION_TEXT[entry ? "discardChanges" : "discardDraft"]}
        isOpen={openSheet === "discard"}
        onConfirm={() => runAction({ kind: "discard" })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        {...CONFIRMATION_TEXT.deleteEntry}
        isOpen={openSheet === "delete"}
        onConfirm={() => runAction({ kind: "delete" })}
        onClose={closeSheet}
      />
      <LeaveGuard isActive={editor.isTextUnstored && !closedBy} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  save: { flex: 1 },
});
