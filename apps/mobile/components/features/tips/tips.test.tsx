import { articles } from "@halfmoon/content";
import { fireEvent, render, screen } from "expo-router/testing-library";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { createOnboardedServices, flushUpdates, pressControl, renderApp } from "@/test/renderApp";
import { findSvgViolations } from "@/test/svgRules";
import { fontFamilies } from "@/theme/tokens";
import { ArticleBody } from "./ArticleBody";
import { ArticleFigure } from "./ArticleFigure";
import { CategoryGrid } from "./CategoryGrid";

const NO_MATCH_TEXT = "No match — try other words";

async function openPath(path) {
  await renderApp(await createOnboardedServices(), path);
}

async function typeQuery(query) {
  await fireEvent.changeText(screen.getByLabelText("Describe a problem"), query);
  await flushUpdates();
}

describe("search", () => {
  beforeEach(() => openPath("/tips"));

  test("acceptance check 7: a problem shows causes with articles, and zzz shows no match", async () => {
    await typeQuery("lifts near cuticle");
    expect(screen.getByText("Dead cuticle or oil was left on the nail")).toBeOnTheScreen();
    expect(screen.getByRole("link", { name: "Read: Why gel lifts" })).toBeOnTheScreen();

    await typeQuery("zzz");
    expect(screen.getByText(NO_MATCH_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Prep, 7 articles" })).toBeOnTheScreen();
  });

  test("a technique result still says when to get medical help", async () => {
    await typeQuery("lifts near cuticle");
    expect(screen.getByText(/stop and ask a doctor/)).toBeOnTheScreen();
  });

  test("shows neither results nor the no-match message after clearing the query", async () => {
    await pressControl("Still sticky");
    await pressControl("Clear search");
    expect(screen.queryByText("What to do")).toBeNull();
    expect(screen.queryByText(NO_MATCH_TEXT)).toBeNull();
  });

  test("announces an emergency with what to do", async () => {
    await typeQuery("acetone in my eye");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("Get help now. Rinse the eye"),
    );
  });

  test("expands a less likely result", async () => {
    await typeQuery("lifting, and the skin itches");
    await pressControl(/^Gel lifts near the cuticle or sides/);
    expect(screen.getByRole("link", { name: "Read: Why gel lifts" })).toBeOnTheScreen();
  });

  test("lists an article whose title matches when no symptom does", async () => {
    await typeQuery("first aid");
    expect(screen.getByRole("button", { name: /^First aid at the nail table/ })).toBeOnTheScreen();
  });
});

describe("reader", () => {
  test("shows the disclaimer on a safety article opened from its category", async () => {
    await openPath("/category/prep");
    await pressControl(/^Removing gel safely/);
    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  test("shows no disclaimer on other articles", async () => {
    await openPath("/article/five-shapes");
    expect(screen.getByRole("heading", { name: "The five shapes" })).toBeOnTheScreen();
    expect(screen.queryByText(/not medical advice/)).toBeNull();
  });

  test("opens the practice task", async () => {
    await openPath("/article/chips-and-capping");
    await pressControl(/Find the mistake$/);
    expect(screen.getByText("Tap what’s wrong")).toBeOnTheScreen();
  });

  test.each(["/article/unknown", "/category/constructor"])("%s is not found", async (path) => {
    await openPath(path);
    expect(screen.getByText("We couldn’t find that")).toBeOnTheScreen();
  });

  test("sets bold text by font family, without a font weight", async () => {
    await render(<ArticleBody markdown="Keep it **thin**." />);
    expect(StyleSheet.flatten(screen.getByText("thin").props.style)).toEqual({
      fontFamily: fontFamilies.bold,
    });
  });

  test("numbers the items of an ordered list", async () => {
    await render(<ArticleBody markdown={"1. File\n2. Cleanse"} />);
    expect(screen.getAllByText(/^\d$/).map(({ props }) => props.children)).toEqual([1, 2]);
  });

  test("draws every picture with phone-safe SVG", async () => {
    await render(
      <>
        <CategoryGrid />
        {articles.map(({ id, picture }) => picture && <ArticleFigure key={id} picture={picture} />)}
      </>,
    );
    expect(findSvgViolations(screen.container)).toEqual([]);
  });
});
