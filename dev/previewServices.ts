import { randomUUID } from "expo-crypto";
import type { Services } from "@/services/services";
import { openDeviceDatabase } from "@/storage/openDeviceDatabase";
import { createRepository } from "@/storage/repository";
import { browserSwitches } from "./browserSwitches";
import { createBackupStandIns } from "./standIns/backup";
import { PhoneFrame } from "./standIns/PhoneFrame";
import { createPhotoStandIns } from "./standIns/photos";
import { createReminderStandIns } from "./standIns/reminder";
import { withStorageFaults } from "./standIns/storage";

export function createPreviewServices(): Services {
  const photoServices = createPhotoStandIns(browserSwitches);
  return {
    ...photoServices,
    ...createReminderStandIns(browserSwitches),
    ...createBackupStandIns(browserSwitches, photoServices),
    repository: createRepository(async () =>
      withStorageFaults(await openDeviceDatabase(), browserSwitches),
    ),
    clock: { getNow: () => new Date() },
    haptics: { play: (kind) => console.debug(`Haptic feedback: ${kind}`) },
    createId: randomUUID,
    openSystemSettings: async () => console.info("System settings opened."),
    interceptHardwareBack: () => () => {},
    applyNativeTheme(_preference, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
    WindowFrame: PhoneFrame,
  };
}
