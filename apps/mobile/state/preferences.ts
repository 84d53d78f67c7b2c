import type { SkinTone } from "@halfmoon/content";
import { type Profile, THEME_PREFERENCES, type ThemePreference } from "@halfmoon/engine";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { create } from "zustand";

const THEME_KEY = "theme";
const ONBOARDED_KEY = "isOnboarded";

interface Preferences {
  theme: ThemePreference;
  skinTone: SkinTone | null;
  /** `undefined` until the launch cache says `true` or the database has answered. */
  isOnboarded: boolean | undefined;
}

/** The part of the profile that the first frame needs. SQLite overrides the launch cache. */
export const usePreferenceStore = create<Preferences>(() => ({
  theme: "light",
  skinTone: null,
  isOnboarded: undefined,
}));

async function loadLaunchCache(): Promise<void> {
  const cache = Object.fromEntries(await AsyncStorage.multiGet([THEME_KEY, ONBOARDED_KEY]));
  const hasDatabaseAnswered = usePreferenceStore.getState().isOnboarded !== undefined;
  if (hasDatabaseAnswered || cache[ONBOARDED_KEY] !== "true") return;
  const theme = THEME_PREFERENCES.find((preference) => preference === cache[THEME_KEY]) ?? "light";
  usePreferenceStore.setState({ theme, isOnboarded: true });
}

function saveLaunchCache(profile: Profile | null): Promise<void> {
  if (!profile) return AsyncStorage.multiRemove([THEME_KEY, ONBOARDED_KEY]);
  return AsyncStorage.multiSet([
    [THEME_KEY, profile.theme],
    [ONBOARDED_KEY, "true"],
  ]);
}

/**
 * Mirrors `profile` (`undefined` while unread) into the store and the launch cache. Cache failures
 * are ignored, because they only make the next launch wait for the database.
 */
export function usePreferenceSync(profile: Profile | null | undefined): void {
  useEffect(() => {
    void Promise.allSettled([loadLaunchCache()]);
  }, []);

  useEffect(() => {
    if (profile === undefined) return;
    usePreferenceStore.setState({
      theme: profile?.theme ?? "light",
      skinTone: profile?.skinTone ?? null,
      isOnboarded: profile !== null,
    });
    void Promise.allSettled([saveLaunchCache(profile)]);
  }, [profile]);
}

/** Returns the learner's chosen skin tone, or `defaultTone` if she has not chosen one. */
export function useSkinTone(defaultTone: SkinTone = "light"): SkinTone {
  return usePreferenceStore(({ skinTone }) => skinTone ?? defaultTone);
}
