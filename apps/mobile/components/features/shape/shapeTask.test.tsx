import { findTask } from "@halfmoon/content";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { answerCorrectly, dragHandles, openShapeEditor } from "@/test/playTasks";
import { createOnboardedServices, flushUpdates, pressControl, renderApp } from "@/test/renderApp";
import { findSvgViolations } from "@/test/svgRules";
import { findNonWorkletCaptures } from "@/test/worklets";

const { task } = findTask("shape-ballerina-4");

async function openTask() {
  const services = await createOnboardedServices();
  await renderApp(services, `/task/${task.id}`);
  return services;
}

async function checkValues(values) {
  await openShapeEditor();
  await dragHandles(task, values);
  await pressControl("Check");
}

function readScores(services) {
  return services.repository.read(async (tables) =>
    (await tables.attempts.listRecent("shape", 10)).map(({ score }) => score),
  );
}

test("acceptance check 3: all handles on target give 100% and no explanation", async () => {
  await openTask();
  await checkValues(task.target);
  expect(screen.getByText("100%")).toBeOnTheScreen();
  expect(screen.queryByText(/^1\. /)).toBeNull();
});

test("acceptance check 4: length off by the tolerance gives 80% and the length explanation", async () => {
  await openTask();
  await checkValues({ ...task.target, length: task.target.length - task.tolerance });
  expect(screen.getByText("80%")).toBeOnTheScreen();
  expect(screen.getByText(`1. Length. ${task.explanations.length.tooLow}`)).toBeOnTheScreen();
});

test("shows a picture of a shape before its first task", async () => {
  await openTask();
  expect(screen.getByText("Meet the ballerina")).toBeOnTheScreen();
});

test("skips the picture once the shape has been attempted", async () => {
  const services = await openTask();
  await checkValues(task.target);
  await screen.unmount();
  await renderApp(services, "/task/shape-ballerina-1");
  expect(screen.getByRole("button", { name: "Check" })).toBeOnTheScreen();
});

test("Try again resets the handles", async () => {
  await openTask();
  await checkValues(task.target);
  await pressControl("Try again");
  await pressControl("Check");
  expect(screen.getByText("0%")).toBeOnTheScreen();
});

test("a practice try is labelled and stores nothing", async () => {
  const services = await openTask();
  await checkValues(task.start);
  await pressControl("Try again");
  await checkValues(task.target);
  expect(screen.getByText(/Practice try, not saved/)).toBeOnTheScreen();
  expect(await readScores(services)).toEqual([0]);
});

test("a double tap on Check stores one attempt", async () => {
  const services = await openTask();
  await openShapeEditor();
  const checkButton = screen.getByRole("button", { name: "Check" });
  // One act, so that both presses land before React removes the button.
  await act(async () => {
    await fireEvent.press(checkButton);
    await fireEvent.press(checkButton);
  });
  await flushUpdates();
  expect(await readScores(services)).toHaveLength(1);
});

test("a failed write keeps the result on screen", async () => {
  const services = await openTask();
  services.switches.set("failWrites", true);
  await answerCorrectly(task.id);
  expect(screen.getByText("We couldn’t save that. Your answer is still here.")).toBeOnTheScreen();
  expect(screen.getByText("100%")).toBeOnTheScreen();
});

test("Save again stores the answer after a failed write", async () => {
  const services = await openTask();
  services.switches.set("failWrites", true);
  await answerCorrectly(task.id);
  services.switches.set("failWrites", false);
  await pressControl("Save again");
  expect(await readScores(services)).toEqual([100]);
});

test("a screen reader can adjust a handle", async () => {
  await openTask();
  await openShapeEditor();
  await fireEvent(screen.getByRole("slider", { name: "Length" }), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByRole("slider", { name: "Length" })).toHaveAccessibilityValue({
    text: "1.80 widths long",
  });
});

test("announces the result", async () => {
  await openTask();
  await checkValues(task.target);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining("Beautifully shaped. 100%"),
  );
});

test("plays a haptic on Check", async () => {
  const services = await openTask();
  await checkValues(task.target);
  expect(services.haptics.play).toHaveBeenCalledWith("correct");
});

describe("on a phone", () => {
  function listAncestors(element) {
    return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
  }

  async function listHandleAncestors() {
    await openTask();
    await openShapeEditor();
    return listAncestors(screen.getByRole("slider", { name: "Length" }));
  }

  test("no scroll view can take a drag", async () => {
    expect((await listHandleAncestors()).map(({ type }) => type)).not.toContain("RCTScrollView");
  });

  test("swipe-back cannot take a drag", async () => {
    const nearestScreen = (await listHandleAncestors()).find(({ type }) => type === "RNSScreen");
    expect(nearestScreen.props.gestureEnabled).toBe(false);
  });

  test("onUpdate calls only worklets", async () => {
    await openTask();
    await openShapeEditor();
    const { onUpdate } = getByGestureTestId("handle-length").config;
    expect(findNonWorkletCaptures(onUpdate)).toEqual([]);
  });

  test("onBegin is a worklet", async () => {
    await openTask();
    await openShapeEditor();
    expect(getByGestureTestId("handle-length").config.onBegin.__workletHash).toBeDefined();
  });

  test("the result uses only portable SVG", async () => {
    await openTask();
    await checkValues(task.start);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });
});
