export const SWITCH_LABELS = {
  failReads: "Database reads fail",
  failWrites: "Database writes fail",
  slowReads: "Database reads are slow",
  diskFull: "The disk is full",
  denyCamera: "Camera permission is refused",
  denyGallery: "Photo permission is refused",
  cancelPicker: "Pickers are cancelled",
  unreadableImage: "The picked image is unreadable",
  failSharing: "Sharing fails",
  denyNotifications: "Notification permission is refused",
} as const;

export type SwitchName = keyof typeof SWITCH_LABELS;

/** Stand-ins read a switch on every call, so a change applies at once. */
export interface Switches {
  isOn(name: SwitchName): boolean;
  set(name: SwitchName, isOn: boolean): void;
}

interface StringStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
}

export function createSwitches(store: StringStore): Switches {
  return {
    isOn: (name) => store.get(`switch.${name}`) === "true",
    set: (name, isOn) => void store.set(`switch.${name}`, String(isOn)),
  };
}
