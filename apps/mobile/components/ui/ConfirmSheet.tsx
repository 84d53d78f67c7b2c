import type { ReactNode } from "react";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. Both buttons close the sheet. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isOpen,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
