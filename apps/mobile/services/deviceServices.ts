import { randomUUID } from "expo-crypto";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Fragment } from "react";
import { Appearance, BackHandler, Linking } from "react-native";
import { openDeviceDatabase } from "@/storage/openDeviceDatabase";
import { createRepository } from "@/storage/repository";
import { createDeviceBackupServices } from "./backup/device";
import { deviceHaptics } from "./haptics";
import { createDevicePhotoServices } from "./photos/device";
import { createDeviceReminderServices } from "./reminder/device";
import type { Services } from "./services";

export function createDeviceServices(): Services {
  return {
    ...createDevicePhotoServices(),
    ...createDeviceReminderServices(),
    ...createDeviceBackupServices(),
    repository: createRepository(openDeviceDatabase),
    clock: { getNow: () => new Date() },
    haptics: deviceHaptics,
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    interceptHardwareBack(onBack) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    },
    applyNativeTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === "system" ? "auto" : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    WindowFrame: Fragment,
  };
}
