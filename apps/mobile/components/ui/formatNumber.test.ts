import { formatNumber } from "./formatNumber";

test.each([
  [0, "0"],
  [999, "999"],
  [1022, "1,022"],
  [1_234_567, "1,234,567"],
])("formats %d as %s", (integer, expectedText) => {
  expect(formatNumber(integer)).toBe(expectedText);
});
