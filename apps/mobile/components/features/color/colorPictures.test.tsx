import { colorRounds } from "@halfmoon/content";
import { render, screen } from "@testing-library/react-native";
import { ColorThumbnail } from "@/components/drawing/color/ColorThumbnail";
import { SKIN_PALETTES } from "@/components/drawing/skinTones";
import { usePreferenceStore } from "@/state/preferences";
import { countDrawnElements, findSvgViolations } from "@/test/svgRules";
import { ColorDiagram } from "./ColorDiagram";
import { OptionGrid } from "./OptionGrid";

const skinRounds = colorRounds.filter(({ topic }) => topic === "skinTone");

function renderOptions(round, chosenId = undefined) {
  return render(<OptionGrid round={round} options={round.options} chosenId={chosenId} />);
}

/** Returns the stop lists of all gradients, which include the skin's. */
async function renderGradientsWithPreference(round, skinTone) {
  usePreferenceStore.setState({ skinTone });
  const { unmount } = await renderOptions(round);
  const gradients = screen.container
    .queryAll(({ type }) => type === "RNSVGLinearGradient")
    .map(({ props }) => props.gradient);
  await unmount();
  return gradients;
}

describe.each(colorRounds)("$id", (round) => {
  test("draws its options with portable SVG", async () => {
    await renderOptions(round, round.correctId);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });

  test("draws its diagram with portable SVG", async () => {
    await render(<ColorDiagram round={round} />);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });
});

test("a thumbnail draws one element per option", async () => {
  await render(<ColorThumbnail round={colorRounds[0]} />);
  expect(countDrawnElements(screen.container)).toBe(colorRounds[0].options.length);
});

test.each(skinRounds)("$id measures against the skin that it draws", (round) => {
  expect(round.referenceHex).toBe(SKIN_PALETTES[round.skinTone].center);
});

test("a skin tone round ignores the learner's skin tone setting", async () => {
  const onFair = await renderGradientsWithPreference(skinRounds[0], "fair");
  expect(await renderGradientsWithPreference(skinRounds[0], "deep")).toEqual(onFair);
});

test("other rounds follow the learner's skin tone setting", async () => {
  const onFair = await renderGradientsWithPreference(colorRounds[0], "fair");
  expect(await renderGradientsWithPreference(colorRounds[0], "deep")).not.toEqual(onFair);
});
