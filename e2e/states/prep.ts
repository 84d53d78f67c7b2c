import type { ScreenState } from "../support/screenStates";
import { chooseOption } from "../support/tasks";

export const prepStates: ScreenState[] = [
  { name: "prep-question", path: "/task/prep-thumb-in-lamp" },
  { name: "prep-long-question", path: "/task/prep-green-stain" },
  {
    name: "prep-correct",
    path: "/task/prep-bit-rings",
    prepare: (page) => chooseOption(page, "The cone bit"),
  },
  {
    name: "prep-incorrect",
    path: "/task/prep-bit-angle",
    prepare: (page) => chooseOption(page, "Tilt it more for control"),
  },
  {
    name: "prep-safety-note",
    path: "/task/prep-itchy-fingers",
    prepare: async (page) => {
      await chooseOption(page, "Switch to a HEMA-free gel");
      await page.getByText(/not medical advice/).scrollIntoViewIfNeeded();
    },
  },
];
