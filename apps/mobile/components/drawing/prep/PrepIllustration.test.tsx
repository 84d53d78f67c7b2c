import { prepCases } from "@halfmoon/content";
import { render, screen } from "@testing-library/react-native";
import { countDrawnElements, findSvgViolations } from "@/test/svgRules";
import { PrepIllustration } from "./PrepIllustration";

const MAXIMUM_DRAWN_ELEMENTS = 70;

describe.each(prepCases)("$imageRef", ({ imageRef }) => {
  test("uses only portable SVG", async () => {
    await render(<PrepIllustration imageRef={imageRef} />);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });

  test(`draws at most ${MAXIMUM_DRAWN_ELEMENTS} elements`, async () => {
    await render(<PrepIllustration imageRef={imageRef} />);
    expect(countDrawnElements(screen.container)).toBeLessThanOrEqual(MAXIMUM_DRAWN_ELEMENTS);
  });
});

test.each([
  ["fileGrits", /80.+150.+240/],
  ["buffedNail", /4000/],
  ["bitRings", /barrel.+green.+cone.+red.+round-top.+blue/],
  ["bitSpeed", /7,000.+5,000 to 10,000/],
  ["cureTime", /30 seconds.+60 seconds/],
  ["ledLight", /365.+UVA/],
])("the description of %s includes its lettering", async (imageRef, expectedName) => {
  await render(<PrepIllustration imageRef={imageRef} />);
  expect(screen.getByRole("img", { name: expectedName })).toBeOnTheScreen();
});
