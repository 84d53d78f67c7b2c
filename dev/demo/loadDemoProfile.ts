import { THEME_PREFERENCES } from "@halfmoon/engine";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/services/services";
import { openDeviceDatabase } from "@/storage/openDeviceDatabase";
import type { DemoProfile } from "./profiles";
import { seedDiary } from "./seedDiary";
import { seedHistory } from "./seedHistory";

/** Replaces the preview's data with `profile`, then reloads `url` without its demo parameters. */
export async function loadDemoProfile(
  services: Services,
  profile: DemoProfile,
  url: URL,
): Promise<void> {
  const theme = THEME_PREFERENCES.find((name) => name === url.searchParams.get("theme")) ?? "light";

  await AsyncStorage.multiRemove(["theme", "isOnboarded"]);
  const database = await openDeviceDatabase();
  await seedHistory(database, profile, { theme, now: services.clock.getNow() });
  await database.closeAsync();
  await seedDiary(services, profile.diaryEntryCount);

  url.searchParams.delete("profile");
  url.searchParams.delete("theme");
  location.replace(url);
}
