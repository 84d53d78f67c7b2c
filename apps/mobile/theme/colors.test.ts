import { wcagContrast } from "culori";
import { darkColors, lightColors } from "./colors";

const TONES = ["accent", "success", "error", "warning", "info", "secondaryAccent"];
const BACKGROUNDS = ["background", "surface", "surfaceMuted"];
const TEXT_ON_BACKGROUND = [
  ...[...TONES, "textPrimary", "textSecondary"].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ...TONES.flatMap((tone) =>
    [tone, "textPrimary", "textSecondary"].map((text) => [text, `${tone}Tint`]),
  ),
];

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s text keeps a contrast of 4.5 on every background", (_scheme, colors) => {
  expect(
    TEXT_ON_BACKGROUND.filter(
      ([text, background]) => wcagContrast(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
