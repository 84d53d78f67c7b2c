import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";
import { useEraseUserData } from "@/state/erase";

export function DataCard(): ReactNode {
  const eraseUserData = useEraseUserData();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card variant="list">
      <ListRow
        title="Save a backup"
        subtitle="Everything in one file"
        leading={<IconTile icon="share-outline" tone="success" />}
        onPress={() => router.navigate("/save-backup")}
      />
      <Divider />
      <ListRow
        title="Restore a backup"
        subtitle="From a file you saved"
        leading={<IconTile icon="download-outline" tone="info" />}
        onPress={() => router.navigate("/restore-backup")}
      />
      <Divider />
      <ListRow
        title="Erase all data"
        subtitle={eraseUserData.isPending ? "Erasing…" : "Start over"}
        leading={<IconTile icon="trash-outline" tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Erase all data?"
        message="Your progress, badges, kit, diary photos and notes will be deleted from this phone. Only a backup you’ve saved can bring them back."
        confirmLabel="Erase everything"
        isOpen={isConfirming}
        onConfirm={() => eraseUserData.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
