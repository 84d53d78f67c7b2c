import { differenceCiede2000, lab, lch, oklch, rgb } from "culori";
import { colorRounds, getOptionColors } from "./colorRounds.ts";
import { colorRoundSchema } from "./schemas/colorRound.ts";

const ORANGE_HUE = oklch("orange").h;
const GREEN_HUE = oklch("green").h;

const calculateSum = (values) => values.reduce((sum, value) => sum + value, 0);
const calculateMean = (values) => calculateSum(values) / values.length;
const getLightness = (color) => lab(color).l;
const getChroma = (color) => lch(color).c;

function getHueDistance(color, hue) {
  return 180 - Math.abs(Math.abs(oklch(color).h - hue) - 180);
}

function listHueDistances(colors) {
  return colors.flatMap((color, index) =>
    colors.slice(index + 1).map((other) => getHueDistance(color, oklch(other).h)),
  );
}

/** Models pigment mixing as the geometric mean of each channel. */
function listMixtures(colors) {
  return colors.slice(1).map((color, index) => {
    const [first, second] = [rgb(colors[index]), rgb(color)];
    const [r, g, b] = ["r", "g", "b"].map((channel) => Math.sqrt(first[channel] * second[channel]));
    return { mode: "rgb", r, g, b };
  });
}

function calculateShareError(colors) {
  const shares = [...new Set(colors)]
    .map((hex) => (100 * colors.filter((other) => other === hex).length) / colors.length)
    .sort((first, second) => second - first);
  return calculateSum([60, 30, 10].map((share, index) => Math.abs(share - (shares[index] ?? 0))));
}

/** Hues are OKLCH degrees; lightness and chroma are CIELAB units; distance is CIEDE2000. */
const MEASURES = {
  warmth: (colors) => -calculateMean(colors.map((color) => getHueDistance(color, ORANGE_HUE))),
  lightness: (colors) => calculateMean(colors.map(getLightness)),
  saturation: (colors) => calculateMean(colors.map(getChroma)),
  valueGap: ([first, second]) => Math.abs(getLightness(first) - getLightness(second)),
  stepDifference: ([first, middle, last]) =>
    Math.abs(getLightness(first) - 2 * getLightness(middle) + getLightness(last)),
  colorDistance: ([first, second]) => differenceCiede2000()(first, second),
  hueSpread: (colors) => Math.max(...listHueDistances(colors)),
  hueSeparation: (colors) => Math.min(...listHueDistances(colors)),
  blendSaturation: (colors) => Math.min(...listMixtures(colors).map(getChroma)),
  blendGreenness: (colors) => -getHueDistance(listMixtures(colors)[0], GREEN_HUE),
  shareError: calculateShareError,
};

/** In the units of each measure. A difference of about 2 is the smallest that can be seen. */
const MINIMUM_MARGIN = 15;

function splitOptions({ options, correctId }) {
  return {
    correctOption: options.find(({ id }) => id === correctId),
    wrongOptions: options.filter(({ id }) => id !== correctId),
  };
}

function getRoundFraction(predicate) {
  return colorRounds.filter(predicate).length / colorRounds.length;
}

test("there are 40 color rounds", () => {
  expect(colorRounds).toHaveLength(40);
});

test.each(["id", "title"])("every round has its own %s", (field) => {
  expect(new Set(colorRounds.map((round) => round[field])).size).toBe(colorRounds.length);
});

test.each(colorRoundSchema.shape.topic.options)("the topic %s has at least 5 rounds", (topic) => {
  expect(colorRounds.filter((round) => round.topic === topic).length).toBeGreaterThanOrEqual(5);
});

test("consecutive rounds have different topics", () => {
  const repeats = colorRounds.filter(({ topic }, index) => topic === colorRounds[index - 1]?.topic);
  expect(repeats).toEqual([]);
});

test.each([0, 1, 2, 3])("the answer is at index %i in at most 30% of rounds", (index) => {
  expect(
    getRoundFraction(({ options, correctId }) => options[index]?.id === correctId),
  ).toBeLessThanOrEqual(0.3);
});

test.each([
  ["longest", 1],
  ["shortest", -1],
])("the answer has the %s label in at most 30% of rounds", (_name, sign) => {
  const fraction = getRoundFraction((round) => {
    const { correctOption, wrongOptions } = splitOptions(round);
    return wrongOptions.every(
      ({ label }) => sign * (correctOption.label.length - label.length) > 0,
    );
  });
  expect(fraction).toBeLessThanOrEqual(0.3);
});

describe.each(colorRounds)("$id", (round) => {
  const { correctOption, wrongOptions } = splitOptions(round);

  test("matches the schema", () => {
    expect(colorRoundSchema.safeParse(round).error).toBeUndefined();
  });

  test("gives each option either a hex or a described palette", () => {
    for (const { hex, palette, description } of round.options) {
      expect([palette !== undefined, description !== undefined]).toEqual([!hex, !hex]);
    }
  });

  test("gives each wrong option its own reason, and the answer none", () => {
    const reasons = new Set(wrongOptions.map(({ reason }) => reason).filter(Boolean));
    expect(reasons.size).toBe(wrongOptions.length);
    expect(correctOption.reason).toBeUndefined();
  });

  test("names no option in its title or prompt", () => {
    const words = `${round.title} ${round.prompt}`.toLowerCase().split(/\W+/);
    expect(round.options.filter(({ label }) => words.includes(label.toLowerCase()))).toEqual([]);
  });

  test("has an answer that culori confirms by a clear margin", () => {
    const sign = round.claim.pick === "highest" ? 1 : -1;
    const measureOption = (option) =>
      sign * MEASURES[round.claim.measure](getOptionColors(round, option));
    const margin = measureOption(correctOption) - Math.max(...wrongOptions.map(measureOption));
    expect(margin).toBeGreaterThanOrEqual(MINIMUM_MARGIN);
  });
});
