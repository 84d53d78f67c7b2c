import { findDesign, getKitItem, kitItems } from "@halfmoon/content";
import { screen } from "expo-router/testing-library";
import { Touchable } from "@/components/ui/Touchable";
import { createOnboardedServices, pressControl, renderApp } from "@/test/renderApp";

// Every card, kit tile and step row renders one `Touchable`, so its calls count their renders.
jest.mock("@/components/ui/Touchable", () => ({
  Touchable: jest.fn(jest.requireActual("@/components/ui/Touchable").Touchable),
}));

const CARD_LABEL = /, (Easy|Medium|Hard)(,|$)/;
const BASIC_IDS = kitItems.filter(({ group }) => group === "basics").map(({ id }) => id);
const classicFrench = findDesign("classic-french");

async function openRoute(path, ownedIds = []) {
  const services = await createOnboardedServices();
  await services.repository.write((tables) => tables.ownedKit.setTicked(ownedIds, true));
  await renderApp(services, path);
  return services;
}

async function selectFilter(title, option) {
  await pressControl(new RegExp(`^${title}`));
  await pressControl(option, "checkbox");
  await pressControl(/^(Show|Done)/);
}

function listCardNames() {
  return screen
    .queryAllByRole("button", { name: CARD_LABEL })
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel)
    .map((label) => label.split(",")[0]);
}

/** Returns the distinct names of the controls that rendered during `action` and match `isIncluded`. */
async function recordRenders(isIncluded, action) {
  Touchable.mockClear();
  await action();
  const labels = Touchable.mock.calls
    .map(([props]) => props)
    .filter(isIncluded)
    .map(({ label }) => label);
  return [...new Set(labels.map((label) => label.split(/[,.]/)[0]))];
}

const isCard = ({ label }) => CARD_LABEL.test(label);
const isCheckbox = ({ role }) => role === "checkbox";

describe("the grid", () => {
  test("counts 36 designs and mounts only the first three rows", async () => {
    await openRoute("/designs");
    expect(screen.getByText("36 designs")).toBeOnTheScreen();
    expect(listCardNames()).toHaveLength(6);
  });

  test("shows the designs that pass every filter", async () => {
    await openRoute("/designs");
    await selectFilter("Style", "French");
    await selectFilter("Difficulty", "Easy");
    expect(listCardNames()).toEqual(["Cherry Micro Tip", "Sorbet Side Tips"]);
  });

  test("offers to clear filters that match nothing", async () => {
    await openRoute("/designs");
    await selectFilter("Technique", "Magnet");
    await selectFilter("Length", "Short");
    await pressControl("Clear filters");
    expect(screen.getByText("36 designs")).toBeOnTheScreen();
  });

  test("a filter change renders only the cards that enter the grid", async () => {
    await openRoute("/designs");
    await selectFilter("Style", "French");
    await selectFilter("Difficulty", "Easy");
    const renderedNames = await recordRenders(isCard, () => selectFilter("Difficulty", "Hard"));
    expect(renderedNames).toEqual(["Midnight V-Tip"]);
  });
});

describe("My kit", () => {
  test("acceptance check 6: a design that lacks one item is under Missing one, with the item named", async () => {
    await openRoute("/designs");
    await pressControl("My kit", "switch");
    await pressControl("Fill my kit");
    for (const itemId of classicFrench.materialIds.filter((id) => id !== "sheer-pink")) {
      await pressControl(getKitItem(itemId).name, "checkbox");
    }
    await pressControl("Done");

    expect(screen.getByText(/^Nothing yet/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Missing one" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Classic French/ })).toHaveTextContent(
      /Missing: Sheer pink/,
    );
  });

  test("names the item that unlocks the most designs", async () => {
    await openRoute("/designs", [...BASIC_IDS, "sheer-pink", "cherry"]);
    await pressControl("My kit", "switch");
    expect(screen.getByText("Best next item: White")).toBeOnTheScreen();
    expect(screen.getByText("Unlocks 3 more designs")).toBeOnTheScreen();
  });

  test("points to the closest design when all lack several items", async () => {
    await openRoute("/designs", BASIC_IDS);
    await pressControl("My kit", "switch");
    expect(screen.getByText(/It needs 2 more items/)).toBeOnTheScreen();
  });

  test("applies the filters", async () => {
    await openRoute("/designs", [...BASIC_IDS, "sheer-pink", "cherry", "white"]);
    await pressControl("My kit", "switch");
    await selectFilter("Style", "Korean");
    expect(listCardNames()).toEqual(["Cherry Jelly"]);
  });

  test("stores the basics with one tap", async () => {
    const { repository } = await openRoute("/kit");
    await pressControl("I have all the basics");
    expect(await repository.read((tables) => tables.ownedKit.list())).toEqual(BASIC_IDS);
  });

  test("reverts a tick whose write fails", async () => {
    const { switches } = await openRoute("/kit");
    switches.set("failWrites", true);
    await pressControl("LED lamp", "checkbox");
    expect(screen.getByRole("checkbox", { name: "LED lamp" })).not.toBeChecked();
    expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
  });

  test("a tick renders only its own tile", async () => {
    await openRoute("/kit");
    expect(await recordRenders(isCheckbox, () => pressControl("Wine", "checkbox"))).toEqual([
      "Wine",
    ]);
  });

  test("a tick renders only the card that it unlocks", async () => {
    await openRoute("/designs", [...BASIC_IDS, "sheer-pink", "white"]);
    await pressControl("My kit", "switch");
    await selectFilter("Style", "French");
    await pressControl(/^Edit my kit/);
    await pressControl("Wine", "checkbox");
    const renderedNames = await recordRenders(isCard, () => pressControl("Cherry red", "checkbox"));
    expect(renderedNames).toEqual(["Cherry Micro Tip"]);
  });
});

describe("a design", () => {
  const path = "/design/classic-french";

  test("lets the learner tick a missing item", async () => {
    await openRoute(path, [...BASIC_IDS, "sheer-pink"]);
    expect(screen.getByText("Missing: White")).toBeOnTheScreen();
    await pressControl("White", "checkbox");
    expect(screen.getByText("You have everything")).toBeOnTheScreen();
  });

  test("stores a step tick", async () => {
    const { repository } = await openRoute(path);
    await pressControl(/^2\./, "checkbox");
    expect(await repository.read((tables) => tables.stepTicks.list("classic-french"))).toEqual([1]);
  });

  test("a step tick renders only its own row", async () => {
    await openRoute(path);
    expect(await recordRenders(isCheckbox, () => pressControl(/^2\./, "checkbox"))).toEqual(["2"]);
  });

  test("resets the step ticks", async () => {
    await openRoute(path);
    await pressControl(/^1\./, "checkbox");
    await pressControl("Reset");
    expect(screen.getByText("0 of 6 done")).toBeOnTheScreen();
  });

  test("awards the badge when every step is ticked", async () => {
    await openRoute(path);
    for (const title of classicFrench.stepTitles)
      await pressControl(new RegExp(`^\\d\\. ${title}`), "checkbox");
    expect(screen.getByText("New badge: Finished design")).toBeOnTheScreen();
  });

  test("stores the chosen skin tone in the profile", async () => {
    const { repository } = await openRoute(path);
    await pressControl("Deep skin", "radio");
    expect(await repository.read((tables) => tables.profile.get())).toMatchObject({
      skinTone: "deep",
    });
  });

  test("opens the diary editor with the design linked", async () => {
    const { getPathnameWithParams } = await renderApp(await createOnboardedServices(), path);
    await pressControl("Log practice");
    expect(getPathnameWithParams()).toBe("/diary/edit?designId=classic-french");
  });

  test("shows the not-found screen for an unknown id", async () => {
    await openRoute("/design/unknown");
    expect(screen.getByText("We couldn’t find that")).toBeOnTheScreen();
  });
});
