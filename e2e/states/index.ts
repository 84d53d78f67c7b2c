import { colorStates } from "./color.ts";
import { coreStates } from "./core.ts";
import { prepStates } from "./prep.ts";
import { progressStates } from "./progress.ts";

export const allScreenStates = [...coreStates, ...colorStates, ...prepStates, ...progressStates];
