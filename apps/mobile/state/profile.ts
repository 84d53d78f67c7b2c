import { articles, designs } from "@halfmoon/content";
import { buildStarterSet, type Profile, type StarterSet } from "@halfmoon/engine";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/services/services";
import type { Tables } from "@/storage/tables";
import { useRepositoryMutation, useRepositoryQuery } from "./repositoryHooks";
import { showSaveError } from "./toasts";

export type OnboardingChoices = Pick<Profile, "level" | "goals">;

const DEFAULT_SETTINGS = {
  theme: "light",
  skinTone: null,
  reminderOn: false,
  reminderTime: "19:00",
} as const;

/** The data is `null` before onboarding. */
export function useProfile(): UseQueryResult<Profile | null> {
  return useRepositoryQuery(["profile"], (tables) => tables.profile.find());
}

export function useStarterSet(): UseQueryResult<StarterSet> {
  return useRepositoryQuery(["starterSet"], (tables) => tables.starterItems.get());
}

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<Profile>> {
  return useRepositoryMutation({
    write: async (tables, changes: Partial<Profile>) =>
      tables.profile.save({ ...(await tables.profile.get()), ...changes }),
    invalidatedScopes: ["profile"],
    onError: showSaveError,
  });
}

/** Replaces level, goals and starter set, and keeps the rest of an existing profile. */
export async function saveOnboarding(
  tables: Tables,
  answers: OnboardingChoices,
  now: Date,
): Promise<void> {
  const profile = (await tables.profile.find()) ?? {
    ...DEFAULT_SETTINGS,
    createdAt: now.toISOString(),
  };
  await tables.profile.save({ ...profile, ...answers });
  await tables.starterItems.replace(buildStarterSet(answers, designs, articles));
}

export function useSaveOnboarding(): UseMutationResult<void, Error, OnboardingChoices> {
  const { clock } = useServices();
  return useRepositoryMutation({
    write: (tables, answers: OnboardingChoices) => saveOnboarding(tables, answers, clock.getNow()),
    invalidatedScopes: ["profile", "starterSet"],
  });
}
