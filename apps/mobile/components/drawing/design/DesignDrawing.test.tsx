import { designs, kitItems } from "@halfmoon/content";
import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { countDrawnElements, findSvgViolations } from "@/test/svgRules";
import { KitItemPicture } from "../kit/KitItemPicture";
import { DesignDrawing } from "./DesignDrawing";
import { StepDrawing } from "./StepDrawing";

describe.each(designs)("$id", (design) => {
  function renderThumbnail() {
    return render(<DesignDrawing design={design} skinTone="tan" discColor="#ffffff" />);
  }

  test("draws at most 70 elements", async () => {
    await renderThumbnail();
    expect(countDrawnElements(screen.container)).toBeLessThanOrEqual(70);
  });

  test("uses only portable SVG", async () => {
    await renderThumbnail();
    expect(findSvgViolations(screen.container)).toEqual([]);
  });

  test("uses only portable SVG in its step pictures", async () => {
    const pictures = design.steps.map((step, stepIndex) => (
      <StepDrawing key={step} design={design} stepIndex={stepIndex} skinTone="deep" />
    ));
    await render(<View>{pictures}</View>);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });
});

test.each(kitItems)("kit item $id has a portable picture", async (item) => {
  await render(<KitItemPicture item={item} />);
  expect(countDrawnElements(screen.container)).toBeGreaterThan(0);
  expect(findSvgViolations(screen.container)).toEqual([]);
});
