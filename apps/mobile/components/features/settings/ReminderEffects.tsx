import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/services";
import { useReconcileReminder } from "@/state/reminder";

/** Reconciles the reminder at launch and on foreground, and opens Home when it is tapped. */
export function ReminderEffects(): null {
  const { reminderScheduler } = useServices();
  const { mutate: reconcileReminder } = useReconcileReminder();
  const pathname = usePathname();
  const openHome = useEffectEvent(() => {
    if (pathname !== "/") router.dismissTo("/");
  });

  useEffect(() => {
    reconcileReminder();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") reconcileReminder();
    });
    return () => subscription.remove();
  }, [reconcileReminder]);

  useEffect(() => reminderScheduler.subscribeToTaps(() => openHome()), [reminderScheduler]);

  return null;
}
