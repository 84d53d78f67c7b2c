import designMotifs from "../data/designMotifs.json" with { type: "json" };
import { findBrushDrill } from "./brushDrills.ts";
import { designs, findDesign, getKitItem, getMotifPath, kitItems } from "./designs.ts";
import { designSchema, kitItemSchema } from "./schemas/design.ts";

const TOOL_MENTIONS = {
  "liner-brush": /liner/,
  "dotting-tool": /dotting tool/,
  "flat-brush": /flat brush/,
  "ombre-brush": /ombré brush/,
  sponge: /sponge/,
  tweezers: /tweezers/,
  stamper: /stamp/,
  "silicone-tool": /silicone tool/,
  "top-coat": /(?<!matte )top coat/,
  "matte-top-coat": /matte top coat/,
  "builder-gel": /builder gel/,
  "gem-gel": /gem gel/,
};

function countDistinct(items, field) {
  return new Set(items.map((item) => item[field])).size;
}

function listDrawnItemIds(design) {
  return design.layers.map(({ itemId }) => itemId);
}

describe("the library", () => {
  test("has 36 designs with distinct ids and names", () => {
    expect(designs).toHaveLength(36);
    expect([countDistinct(designs, "id"), countDistinct(designs, "name")]).toEqual([36, 36]);
  });

  test.each(designSchema.shape.style.options)("has at least 5 %s designs", (style) => {
    expect(designs.filter((design) => design.style === style).length).toBeGreaterThanOrEqual(5);
  });

  test("has at least 12 easy designs, which cover all 7 styles", () => {
    const easyDesigns = designs.filter(({ difficulty }) => difficulty === 1);
    expect(easyDesigns.length).toBeGreaterThanOrEqual(12);
    expect(countDistinct(easyDesigns, "style")).toBe(7);
  });

  test.each([
    ["shape", 5],
    ["length", 3],
    ["skinTone", 5],
  ])("covers every %s", (field, expectedCount) => {
    expect(countDistinct(designs, field)).toBe(expectedCount);
  });

  test("has no two designs that differ only in color", () => {
    const compositions = designs.map(({ layers }) =>
      JSON.stringify(layers.map(({ itemId: _itemId, ...layer }) => layer)),
    );
    expect(new Set(compositions).size).toBe(designs.length);
  });

  test("findDesign returns undefined for an unknown id", () => {
    expect(findDesign("unknown")).toBeUndefined();
  });
});

describe.each(designs)("$id", (design) => {
  test("matches the schema", () => {
    expect(designSchema.parse(design)).toEqual(design);
  });

  test("lists every drawn item in its materials", () => {
    expect(design.materialIds).toEqual(expect.arrayContaining(listDrawnItemIds(design)));
  });

  test("draws every color in its materials", () => {
    const colorIds = design.materialIds.filter((id) => getKitItem(id).kind === "color");
    expect(listDrawnItemIds(design)).toEqual(expect.arrayContaining(colorIds));
  });

  test("lists every tool that its steps name", () => {
    const text = design.steps.join(" ").toLowerCase();
    const namedIds = Object.keys(TOOL_MENTIONS).filter((id) => TOOL_MENTIONS[id].test(text));
    expect(design.materialIds).toEqual(expect.arrayContaining(namedIds));
  });

  test("has one title per step", () => {
    expect(design.stepTitles).toHaveLength(design.steps.length);
  });

  test("paints its layers in step order", () => {
    const stepIndexes = design.layers.map(({ stepIndex }) => stepIndex);
    expect(stepIndexes).toEqual([...stepIndexes].sort());
    expect(Math.max(...stepIndexes)).toBeLessThan(design.steps.length);
  });

  test("states curing or drying in each step that adds wet product", () => {
    const wetSteps = design.layers
      .filter(({ itemId }) => !["chrome-powder", "gold-foil"].includes(itemId))
      .map(({ stepIndex }) => design.steps[stepIndex]);
    expect(wetSteps.filter((step) => !/\bcur(e|ing)\b|dry|leave it wet/i.test(step))).toEqual([]);
  });

  test("links only to existing brush drills", () => {
    expect((design.drillIds ?? []).filter((drillId) => !findBrushDrill(drillId))).toEqual([]);
  });
});

describe("the kit catalog", () => {
  test("matches the schema", () => {
    expect(kitItemSchema.array().parse(kitItems)).toEqual(kitItems);
  });

  test("has distinct ids and names", () => {
    expect(countDistinct(kitItems, "id")).toBe(kitItems.length);
    expect(countDistinct(kitItems, "name")).toBe(kitItems.length);
  });

  test("holds exactly the items that the designs use", () => {
    const usedIds = new Set(designs.flatMap(({ materialIds }) => materialIds));
    expect(usedIds).toEqual(new Set(kitItems.map(({ id }) => id)));
  });

  test("getKitItem names an unknown id in its error", () => {
    expect(() => getKitItem("glue")).toThrow('Unknown kit item id "glue".');
  });
});

test.each(Object.keys(designMotifs))("motif %s consists of absolute coordinate pairs", (name) => {
  expect(getMotifPath(name)).toMatch(/^([MLQC ]-?[\d.]+ -?[\d.]+|Z)+$/);
});
