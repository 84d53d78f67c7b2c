import { createSwitches } from "./switches";

export const browserSwitches = createSwitches({
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
});
