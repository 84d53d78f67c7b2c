import { prepCases } from "@halfmoon/content";
import { render, screen } from "@testing-library/react-native";
import { PrepIllustration } from "@/components/drawing/prep/PrepIllustration";
import { PrepThumbnail } from "./PrepThumbnail";

function countSvgTextElements() {
  return screen.container.queryAll(({ type }) => type === "RNSVGText").length;
}

test.each(prepCases)("the thumbnail of $id has no lettering", async (prepCase) => {
  await render(<PrepThumbnail prepCase={prepCase} />);
  expect(countSvgTextElements()).toBe(0);
});

test("a full illustration keeps its lettering", async () => {
  await render(<PrepIllustration imageRef="fileGrits" />);
  expect(countSvgTextElements()).toBe(3);
});
