import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/services";
import { useReconcileReminder } from "@/state/reminder";

function openHome(): void {
  // A launch by the reminder starts on Home, possibly before the navigator has mounted.
  if (router.canGoBack()) router.dismissTo("/");
}

/** Reconciles the reminder at launch and on foreground, and opens Home when it is tapped. */
export function ReminderEffects(): null {
  const { reminderScheduler } = useServices();
  const { mutate: reconcileReminder } = useReconcileReminder();

  useEffect(() => {
    reconcileReminder();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") reconcileReminder();
    });
    return () => subscription.remove();
  }, [reconcileReminder]);

  useEffect(() => reminderScheduler.subscribeToTaps(openHome), [reminderScheduler]);

  return null;
}
