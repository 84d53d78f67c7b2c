import { Fragment } from "react";
import { createRepository } from "@/storage/repository";
import { withStorageFaults } from "../../../dev/standIns/storage";
import { createSwitches } from "../../../dev/switches";
import { createBackupTestServices } from "./services/backup";
import { createPhotoTestServices } from "./services/photos";
import { createReminderTestServices } from "./services/reminder";
import { createTestDatabase } from "./testDatabase";

export const TEST_TODAY = "2026-06-10";

/**
 * The production repository on in-memory SQLite, with stand-ins for the device. `switches` injects
 * faults and `clock.setNow` moves the time.
 */
export function createTestServices({ database = createTestDatabase() } = {}) {
  const switches = createSwitches(new Map());
  let now = new Date(`${TEST_TODAY}T09:30:00`);
  let idCount = 0;
  const photoServices = createPhotoTestServices(switches);
  return {
    ...photoServices,
    ...createReminderTestServices(switches),
    ...createBackupTestServices(switches, photoServices),
    switches,
    database,
    repository: createRepository(async () => withStorageFaults(database, switches)),
    clock: {
      // Advances on each reading, like a real clock, so that timestamps are distinct.
      getNow: () => {
        now = new Date(now.getTime() + 1);
        return now;
      },
      setNow: (instant) => {
        now = new Date(instant);
      },
    },
    haptics: { play: jest.fn() },
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
    openSystemSettings: jest.fn(async () => {}),
    interceptHardwareBack: jest.fn(() => () => {}),
    applyNativeTheme: jest.fn(),
    WindowFrame: Fragment,
  };
}
