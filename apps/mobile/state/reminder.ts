import { type Profile, parseTimeOfDay } from "@halfmoon/engine";
import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { create } from "zustand";
import type { ReminderScheduler } from "@/services/reminder";
import { type Services, useServices } from "@/services/services";
import type { Tables } from "@/storage/tables";
import { invalidateScopes } from "./queryClient";
import { showToast } from "./toasts";

type ReminderSettings = Pick<Profile, "reminderOn" | "reminderTime">;

/** Mutations that share a scope run one at a time. */
const MUTATION_SCOPE = { id: "reminder" };

/** `isDenied` is true from a refusal or revocation until permission is granted. */
export const useReminderPermissionStore = create(() => ({ isDenied: false }));

function applySchedule(
  scheduler: ReminderScheduler,
  settings: ReminderSettings | null,
): Promise<void> {
  return settings?.reminderOn
    ? scheduler.schedule(parseTimeOfDay(settings.reminderTime))
    : scheduler.cancel();
}

/** Schedules inside the transaction, so that a rejected schedule rolls the setting back. */
async function saveReminder(
  tables: Tables,
  scheduler: ReminderScheduler,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const profile = { ...(await tables.profile.get()), ...changes };
  await tables.profile.save(profile);
  await applySchedule(scheduler, profile);
}

async function changeReminder(
  { repository, reminderScheduler }: Services,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  if (changes.reminderOn) {
    const isDenied = !(await reminderScheduler.requestPermission());
    useReminderPermissionStore.setState({ isDenied });
    if (isDenied) return;
  }
  await repository.write((tables) => saveReminder(tables, reminderScheduler, changes));
}

/** Returns whether it turned the stored setting off because permission is missing. */
async function reconcileReminder({ repository, reminderScheduler }: Services): Promise<boolean> {
  const hasPermission = await reminderScheduler.hasPermission();
  if (hasPermission) useReminderPermissionStore.setState({ isDenied: false });

  const profile = await repository.read((tables) => tables.profile.find());
  if (hasPermission || !profile?.reminderOn) {
    // Android stores the next instant, so only rescheduling follows a time zone change.
    await applySchedule(reminderScheduler, profile);
    return false;
  }
  await repository.write((tables) =>
    saveReminder(tables, reminderScheduler, { reminderOn: false }),
  );
  useReminderPermissionStore.setState({ isDenied: true });
  return true;
}

export function useChangeReminder(): UseMutationResult<void, Error, Partial<ReminderSettings>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (changes) => changeReminder(services, changes),
    onSuccess: () => invalidateScopes(queryClient, ["profile"]),
    onError: () =>
      showToast({ kind: "error", message: "We couldn’t change the reminder. Please try again." }),
  });
}

/**
 * Makes the scheduled trigger agree with the stored setting and the permission. It is idempotent,
 * so the next call repairs a failed one.
 */
export function useReconcileReminder(): UseMutationResult<boolean, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: () => reconcileReminder(services),
    async onSuccess(wasTurnedOff) {
      if (!wasTurnedOff) return;
      showToast({ kind: "error", message: "Notifications are off, so your reminder is off too." });
      await invalidateScopes(queryClient, ["profile"]);
    },
  });
}
