import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useRowCounts, useSaveBackup } from "@/state/backup";
import { BackupContents } from "./BackupContents";
import { BackupHeading, FailureHeading } from "./BackupHeading";
import { BackupProgress } from "./BackupProgress";
import { describeSaveError } from "./describeBackupError";

function SaveHeading({ error, isSaved }: { error: Error | null; isSaved: boolean }): ReactNode {
  if (error) return <FailureHeading title="Backup not saved" message={describeSaveError(error)} />;
  // The share sheet does not report whether the file was sent.
  return isSaved ? (
    <BackupHeading
      icon="checkmark-circle-outline"
      tone="success"
      title="Backup made"
      message="Check that it arrived where you sent it. If it didn’t, save another copy."
    />
  ) : (
    <BackupHeading
      icon="share-outline"
      tone="success"
      title="Keep your practice safe"
      message="Send one file to your cloud drive or computer, ready for your next phone."
    />
  );
}

export function SaveBackupScreen(): ReactNode {
  const rowCounts = useRowCounts();
  const saveBackup = useSaveBackup();
  const footer =
    saveBackup.progress === null ? (
      <Button
        label={saveBackup.isSuccess ? "Save another copy" : "Save backup file"}
        variant={saveBackup.isSuccess ? "secondary" : "primary"}
        isBusy={saveBackup.isPending}
        onPress={() => saveBackup.mutate()}
      />
    ) : (
      <BackupProgress label="Packing your backup" fraction={saveBackup.progress} />
    );

  return (
    <Screen header={<StackHeader title="Save a backup" />} footer={footer}>
      <SaveHeading error={saveBackup.error} isSaved={saveBackup.isSuccess} />
      <QueryContent query={rowCounts}>
        {(counts) => <BackupContents rowCounts={counts} />}
      </QueryContent>
      <Notice
        tone="info"
        icon="lock-open-outline"
        message="The file has no password, so keep it somewhere private."
      />
    </Screen>
  );
}
