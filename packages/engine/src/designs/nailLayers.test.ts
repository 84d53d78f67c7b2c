import { designs } from "@halfmoon/content";
import { listVisibleLayers } from "./nailLayers.ts";

const sheerCoat = { type: "coat", stepIndex: 1, opacity: 0.5 };
const accentCoat = { type: "coat", stepIndex: 2, nails: ["middle"] };
const topCoat = { type: "topCoat", stepIndex: 3 };
const design = { layers: [sheerCoat, accentCoat, topCoat] };

test("omits the layers of later steps", () => {
  expect(listVisibleLayers(design, "middle", 1)).toEqual([sheerCoat]);
});

test("omits the layers of other nails", () => {
  expect(listVisibleLayers(design, "left", 3)).toEqual([sheerCoat, topCoat]);
});

test("omits the layers under an opaque coat", () => {
  expect(listVisibleLayers(design, "middle", 3)).toEqual([accentCoat, topCoat]);
});

test.each(designs)("each painting step of $id changes a nail of its step picture", (design) => {
  const hiddenSteps = design.layers.filter(({ stepIndex }) =>
    ["left", "middle"].every(
      (position) => listVisibleLayers(design, position, stepIndex).at(-1)?.stepIndex !== stepIndex,
    ),
  );
  expect(hiddenSteps).toEqual([]);
});
