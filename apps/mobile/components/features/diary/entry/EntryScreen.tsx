import { type DiaryDraft, type DiaryEntry, hasDraftChanges } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorNotice, Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { DesignRow } from "../DesignRow";
import { formatEntryDate, getEntryTitle } from "../diaryText";
import { findLinkedDesign } from "../linkedDesign";
import { Comparison } from "./Comparison";
import { type ShareFailure, ShareOverlay } from "./ShareOverlay";

const SHARE_FAILURE_MESSAGES: Record<ShareFailure, string> = {
  photoMissing: "A photo is missing. Edit this entry to add it again, then share.",
  diskFull: "Your phone is out of space. Free some up, then share again.",
  shareFailed: "We couldn’t share the picture. Please try again.",
};

export function EntryScreen({ entry, draft }: { entry: DiaryEntry; draft: DiaryDraft }): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  const [shareFailure, setShareFailure] = useState<ShareFailure | null>(null);
  const design = findLinkedDesign(entry);

  function openEditor(): void {
    setShareFailure(null);
    router.navigate(`/diary/edit?entryId=${entry.id}`);
  }

  function startSharing(): void {
    setShareFailure(null);
    setIsSharing(true);
  }

  function finishSharing(failure: ShareFailure | null): void {
    setShareFailure(failure);
    setIsSharing(false);
  }

  const footer = (
    <>
      {shareFailure && <ErrorNotice message={SHARE_FAILURE_MESSAGES[shareFailure]} />}
      <View style={styles.actions}>
        <Button variant="secondary" icon="create-outline" label="Edit" onPress={openEditor} />
        <Button
          icon="share-outline"
          label="Share"
          isBusy={isSharing}
          onPress={startSharing}
          style={styles.fill}
        />
      </View>
    </>
  );

  return (
    <>
      <View aria-hidden={isSharing} style={styles.fill}>
        <Screen header={<StackHeader title={getEntryTitle(entry)} />} footer={footer}>
          {hasDraftChanges(draft, entry) && (
            <Notice
              tone="warning"
              icon="create-outline"
              message="You have changes to this entry that aren’t saved yet."
              action={{ label: "Continue editing", onPress: openEditor }}
            />
          )}
          <Comparison entry={entry} />
          <View style={styles.text}>
            <Text variant="subheading" role="heading">
              {formatEntryDate(entry, "dddd, MMMM D, YYYY")}
            </Text>
            {entry.note !== "" && <Text selectable>{entry.note}</Text>}
          </View>
          {design && (
            <Card variant="list">
              <DesignRow
                design={design}
                subtitle="See the steps"
                onPress={() => router.navigate(`/design/${design.id}`)}
              />
            </Card>
          )}
        </Screen>
      </View>
      {isSharing && <ShareOverlay entry={entry} onFinish={finishSharing} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm },
  text: { gap: spacing.xs, paddingVertical: spacing.xs },
});
