import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "./database";

export function openDeviceDatabase(): Promise<Database> {
  // A cached connection can hold a released native handle on Android.
  return openDatabaseAsync("halfmoon.db", { useNewConnection: true });
}
