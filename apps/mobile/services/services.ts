import type { ThemePreference } from "@halfmoon/engine";
import { type ComponentType, createContext, type PropsWithChildren, use } from "react";
import type { Repository } from "@/storage/repository";
import type { BackupServices } from "./backup";
import type { Haptics } from "./haptics";
import type { PhotoServices } from "./photos";
import type { ReminderServices } from "./reminder";

interface Clock {
  getNow(): Date;
}

/** Everything that the app takes from its host. Each entry point supplies its own. */
export interface Services extends PhotoServices, ReminderServices, BackupServices {
  repository: Repository;
  clock: Clock;
  haptics: Haptics;
  createId(): string;
  openSystemSettings(): Promise<void>;
  /** Takes over Android's Back button until the returned function is called. */
  interceptHardwareBack(onBack: () => void): () => void;
  applyNativeTheme(preference: ThemePreference, backgroundColor: string): void;
  /** Wraps every screen, inside the router's safe-area provider. */
  WindowFrame: ComponentType<PropsWithChildren>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext.");
  return services;
}
