import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

/** While `isActive`, asks before any navigation removes the screen, Android's Back included. */
export function LeaveGuard({ isActive }: { isActive: boolean }): ReactNode {
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(isActive && !isConfirmed, setBlocked);

  function leaveScreen(): void {
    setIsConfirmed(true);
    blocked?.repeat();
  }

  return (
    <ConfirmSheet
      title="Leave without your changes?"
      message="We couldn’t keep your latest note or design in the draft. Your phone may be out of space."
      confirmLabel="Leave anyway"
      isOpen={blocked !== undefined}
      onConfirm={leaveScreen}
      onClose={() => setBlocked(undefined)}
    />
  );
}
