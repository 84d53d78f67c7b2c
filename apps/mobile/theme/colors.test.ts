import { wcagContrast } from "culori";
import { darkColors, lightColors } from "./colors";

const TONES = ["accent", "success", "error", "warning", "info", "secondaryAccent"];
const GROUNDS = ["background", "surface", "surfaceMuted"];
const TEXT_ON_GROUND = [
  ...[...TONES, "textPrimary", "textSecondary"].flatMap((text) =>
    GROUNDS.map((ground) => [text, ground]),
  ),
  ...TONES.flatMap((tone) =>
    [tone, "textPrimary", "textSecondary"].map((text) => [text, `${tone}Tint`]),
  ),
];

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s text keeps a contrast of 4.5 on every ground", (_scheme, colors) => {
  expect(
    TEXT_ON_GROUND.filter(([text, ground]) => wcagContrast(colors[text], colors[ground]) < 4.5),
  ).toEqual([]);
});
