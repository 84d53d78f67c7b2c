import { mixColors } from "./mixColors.ts";

test.each([
  [0, "#0080ff"],
  [0.2, "#3380cc"],
  [1, "#ff8000"],
])("a fraction of %d gives %s", (fraction, expectedHex) => {
  expect(mixColors("#0080ff", "#ff8000", fraction)).toBe(expectedHex);
});
