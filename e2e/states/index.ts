import { brushStates } from "./brush.ts";
import { colorStates } from "./color.ts";
import { coreStates } from "./core.ts";
import { designsStates } from "./designs.ts";
import { diaryStates } from "./diary.ts";
import { mistakesStates } from "./mistakes.ts";
import { prepStates } from "./prep.ts";
import { progressStates } from "./progress.ts";
import { settingsStates } from "./settings.ts";
import { tipsStates } from "./tips.ts";

export const allScreenStates = [
  ...coreStates,
  ...mistakesStates,
  ...colorStates,
  ...prepStates,
  ...brushStates,
  ...designsStates,
  ...tipsStates,
  ...diaryStates,
  ...progressStates,
  ...settingsStates,
];
