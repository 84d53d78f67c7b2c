import { formatInstant } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { goBack } from "@/components/layout/goBack";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Tile } from "@/components/ui/Tile";
import { useServices } from "@/services/services";
import { type CheckedBackup, usePickBackup, useRestoreBackup } from "@/state/backup";
import { usePreferenceStore } from "@/state/preferences";
import type { RowCounts } from "@/storage/tables/snapshot";
import { BackupContents } from "./BackupContents";
import { BackupHeading, FailureHeading } from "./BackupHeading";
import { BackupProgress } from "./BackupProgress";
import { describeRestoreError } from "./describeBackupError";

const SCREEN_TITLE = "Restore a backup";
/** No-break spaces keep the date on one line. */
const DATE_TEMPLATE = "MMM\u00a0D,\u00a0YYYY";

const STEPS = [
  { title: "Choose your backup", subtitle: "The zip file you saved" },
  { title: "See what it holds", subtitle: "We check the whole file first" },
  { title: "Confirm", subtitle: "Nothing changes until you do" },
];

interface CompletionProps {
  backupDate: string;
  rowCounts: RowCounts;
}

function Completion({ backupDate, rowCounts }: CompletionProps): ReactNode {
  const { interceptHardwareBack } = useServices();
  // A restore from onboarding removes the screen under this one, so Back would close the app.
  useEffect(() => interceptHardwareBack(goBack), [interceptHardwareBack]);

  return (
    <Screen
      header={<StackHeader title={SCREEN_TITLE} />}
      footer={<Button label="Go to Home" onPress={() => router.dismissTo("/")} />}
    >
      <BackupHeading
        icon="checkmark-circle-outline"
        tone="success"
        title="Backup restored"
        message={`Everything is as it was on ${backupDate}.`}
      />
      <BackupContents rowCounts={rowCounts} />
    </Screen>
  );
}

interface ConfirmationProps {
  backup: CheckedBackup;
  onChooseAnother: () => void;
}

function Confirmation({ backup, onChooseAnother }: ConfirmationProps): ReactNode {
  const restoreBackup = useRestoreBackup();
  const isOnboarded = usePreferenceStore((preferences) => preferences.isOnboarded);
  const { createdAt, rowCounts } = backup.manifest;
  const backupDate = formatInstant(createdAt, DATE_TEMPLATE);

  if (restoreBackup.isSuccess) return <Completion backupDate={backupDate} rowCounts={rowCounts} />;

  const footer = restoreBackup.isPending ? (
    <BackupProgress label="Restoring" fraction={restoreBackup.progress ?? 0} />
  ) : (
    <>
      <Button
        variant={isOnboarded ? "destructive" : "primary"}
        label={isOnboarded ? "Replace my data" : "Restore this backup"}
        onPress={() => restoreBackup.mutate(backup)}
      />
      <Button variant="secondary" label="Choose another file" onPress={onChooseAnother} />
    </>
  );
  return (
    <Screen header={<StackHeader title={SCREEN_TITLE} />} footer={footer}>
      {restoreBackup.error ? (
        <FailureHeading
          title="Backup not restored"
          message={describeRestoreError(restoreBackup.error)}
        />
      ) : (
        <BackupHeading
          icon="document-text-outline"
          tone="info"
          title={`Backup from ${backupDate}`}
          message={
            isOnboarded
              ? "This can’t be undone. It replaces everything now in Halfmoon on this phone."
              : "The file is complete and ready to restore."
          }
        />
      )}
      <BackupContents rowCounts={rowCounts} />
    </Screen>
  );
}

export function RestoreScreen(): ReactNode {
  const pickBackup = usePickBackup();
  if (pickBackup.data) {
    return <Confirmation backup={pickBackup.data} onChooseAnother={() => pickBackup.mutate()} />;
  }

  const footer =
    pickBackup.progress === null ? (
      <Button
        label="Choose a file"
        isBusy={pickBackup.isPending}
        onPress={() => pickBackup.mutate()}
      />
    ) : (
      <BackupProgress label="Checking the file" fraction={pickBackup.progress} />
    );
  return (
    <Screen header={<StackHeader title={SCREEN_TITLE} />} footer={footer}>
      {pickBackup.error ? (
        <FailureHeading
          title="We can’t use that file"
          message={describeRestoreError(pickBackup.error)}
        />
      ) : (
        <BackupHeading
          icon="download-outline"
          tone="info"
          title="Welcome back"
          message="Bring back your progress, kit and diary from a backup you saved."
        />
      )}
      <Card variant="list">
        {STEPS.map((step, index) => (
          <ListRow
            key={step.title}
            {...step}
            leading={
              <Tile size={36}>
                <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
                  {index + 1}
                </Text>
              </Tile>
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
