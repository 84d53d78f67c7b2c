import { setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";
import { chooseOption } from "../support/tasks";

function createAnsweredState(name: string, roundId: string, label: string): ScreenState {
  return { name, path: `/task/${roundId}`, prepare: (page) => chooseOption(page, label) };
}

export const colorStates: ScreenState[] = [
  { name: "color-question", path: "/task/color-coolest-red" },
  { name: "color-question-sets", path: "/task/color-soft-summer" },
  createAnsweredState("color-result-warmth", "color-coolest-red", "Cherry"),
  createAnsweredState("color-result-wheel", "color-neighbors", "Pier"),
  createAnsweredState("color-result-grayscale", "color-vanishing-dots", "Wine"),
  createAnsweredState("color-result-blend", "color-clean-blend", "Fiesta"),
  createAnsweredState("color-result-shares", "color-sixty-thirty-ten", "Monday"),
  {
    name: "color-save-failed",
    path: "/task/color-nude-on-deep",
    prepare: async (page) => {
      await setSwitch(page, "failWrites", true);
      await chooseOption(page, "Walnut");
      await page.getByRole("button", { name: "Save again" }).waitFor();
    },
  },
];
