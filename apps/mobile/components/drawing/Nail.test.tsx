import { getShapeGeometry } from "@halfmoon/engine";
import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { countDrawnElements, findSvgViolations } from "@/test/svgRules";
import { BareNail } from "./BareNail";
import { Drawing } from "./Drawing";
import { Finger } from "./Finger";
import { HAND_VIEW_BOX } from "./Hand";
import { Nail } from "./Nail";

function renderBareFinger() {
  return render(
    <Drawing viewBox={HAND_VIEW_BOX}>
      <Finger skinTone="deep" />
      <Nail geometry={getShapeGeometry("almond")}>
        <BareNail skinTone="deep" />
      </Nail>
    </Drawing>,
  );
}

test("a finger with a bare nail uses only portable SVG", async () => {
  await renderBareFinger();
  expect(findSvgViolations(screen.container)).toEqual([]);
});

test("a finger with a bare nail draws 11 elements", async () => {
  await renderBareFinger();
  expect(countDrawnElements(screen.container)).toBe(11);
});

test("findSvgViolations reports a fill without a definition", async () => {
  await render(
    <Drawing viewBox={HAND_VIEW_BOX}>
      <Path d="M0 0H1V1Z" fill="url(#missing)" />
    </Drawing>,
  );
  expect(findSvgViolations(screen.container)).toEqual([
    "RNSVGPath references undefined id missing",
  ]);
});
