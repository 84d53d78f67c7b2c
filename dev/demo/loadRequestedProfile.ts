import { THEME_PREFERENCES } from "@halfmoon/engine";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/services/services";
import { openDeviceDatabase } from "@/storage/openDeviceDatabase";
import { DEMO_PROFILES } from "./profiles";
import { seedDiary } from "./seedDiary";
import { seedHistory } from "./seedHistory";

/**
 * Replaces the preview's data with the demo profile that `?profile=` names, in the theme that
 * `&theme=` names, and removes both parameters so that a reload keeps the data.
 */
export async function loadRequestedProfile(services: Services): Promise<void> {
  const url = new URL(location.href);
  const profile = DEMO_PROFILES[url.searchParams.get("profile") ?? ""];
  if (!profile) return;
  const theme = THEME_PREFERENCES.find((name) => name === url.searchParams.get("theme")) ?? "light";

  await AsyncStorage.multiRemove(["theme", "isOnboarded"]);
  const database = await openDeviceDatabase();
  await seedHistory(database, profile, { theme, now: services.clock.getNow() });
  await database.closeAsync();
  await seedDiary(services, profile.diaryEntryCount);

  url.searchParams.delete("profile");
  url.searchParams.delete("theme");
  history.replaceState(null, "", url);
}
