import { colorRounds, getOptionColors } from "@halfmoon/content";
import { calculateSaturation } from "./colorValue.ts";
import { calculateWarmth, calculateWheelAngle } from "./paintersWheel.ts";

function listWheelDistances(colors) {
  const angles = colors.map(calculateWheelAngle);
  return angles.flatMap((angle, index) =>
    angles.slice(index + 1).map((other) => 180 - Math.abs(Math.abs(angle - other) - 180)),
  );
}

/** The measures that diagrams draw on another scale than the one that confirms the answers. */
const DIAGRAM_MEASURES = {
  warmth: (colors) => colors.reduce((sum, hex) => sum + calculateWarmth(hex), 0),
  saturation: (colors) => colors.reduce((sum, hex) => sum + calculateSaturation(hex), 0),
  hueSpread: (colors) => Math.max(...listWheelDistances(colors)),
  hueSeparation: (colors) => Math.min(...listWheelDistances(colors)),
};

test.each(colorRounds.filter(({ claim }) => claim.measure in DIAGRAM_MEASURES))(
  "the diagram of $id agrees with its answer",
  (round) => {
    const { measure, pick } = round.claim;
    const values = round.options.map((option) =>
      DIAGRAM_MEASURES[measure](getOptionColors(round, option)),
    );
    const extremeValue = pick === "highest" ? Math.max(...values) : Math.min(...values);
    expect(round.options[values.indexOf(extremeValue)].id).toBe(round.correctId);
  },
);
