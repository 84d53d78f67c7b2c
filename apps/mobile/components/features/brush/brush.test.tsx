import { render } from "@testing-library/react-native";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { CANVAS_SIZE, paintStroke } from "@/test/brushTouches";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  reportLayout,
} from "@/test/renderApp";
import { DrillLinks } from "./DrillLinks";

const EXACT_LINE = [
  { x: 0, y: -14 },
  { x: 0, y: -158 },
];
const SHIFTED_LINE = EXACT_LINE.map(({ x, y }) => ({ x: x + 6, y }));

async function openCenterLine() {
  const services = await createOnboardedServices();
  await renderApp(services, "/brush");
  await pressControl("Center line, Trace, Start");
  await reportLayout("task-canvas", CANVAS_SIZE);
  return services;
}

async function submitStroke(stroke) {
  await paintStroke(stroke);
  await pressControl("Check");
}

function listAttempts(services) {
  return services.repository.read((tables) => tables.attempts.listRecent("brush", 10));
}

test("Check is disabled until something is painted", async () => {
  await openCenterLine();
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});

test("the first Check stores an attempt and earns XP", async () => {
  const services = await openCenterLine();
  await submitStroke(EXACT_LINE);
  expect(await listAttempts(services)).toMatchObject([
    { taskId: "brush-center-line-trace", score: 100 },
  ]);
  expect(await services.repository.read((tables) => tables.progress.get())).toMatchObject({
    xp: 10,
  });
});

test("a practice try is labelled and stores nothing", async () => {
  const services = await openCenterLine();
  await submitStroke(SHIFTED_LINE);
  await pressControl("Try again");
  await submitStroke(EXACT_LINE);
  expect(screen.getByText("Practice try, not saved")).toBeOnTheScreen();
  expect(await listAttempts(services)).toHaveLength(1);
});

test("Undo removes only the last stroke", async () => {
  await openCenterLine();
  await paintStroke(EXACT_LINE);
  await paintStroke(SHIFTED_LINE);
  await pressControl("Undo");
  await pressControl("Check");
  expect(screen.getByText("Clean work")).toBeOnTheScreen();
});

test("Undo takes back Clear", async () => {
  await openCenterLine();
  await paintStroke(EXACT_LINE);
  await pressControl("Clear");
  expect(screen.getByRole("img", { name: /0 strokes painted/ })).toBeOnTheScreen();
  await pressControl("Undo");
  expect(screen.getByRole("img", { name: /1 stroke painted/ })).toBeOnTheScreen();
});

test("Next opens the following stage with a clean nail", async () => {
  await openCenterLine();
  await submitStroke(EXACT_LINE);
  await pressControl("Next");
  expect(screen.getByText("Join the guide dots smoothly.")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /0 strokes painted/ })).toBeOnTheScreen();
});

test("the list shows the new best score after going back", async () => {
  await openCenterLine();
  await submitStroke(EXACT_LINE);
  await pressControl("Close");
  expect(screen.getByRole("button", { name: "Center line, Trace, 100%" })).toBeOnTheScreen();
});

test("Progress shows the best score of each stage", async () => {
  await openCenterLine();
  await submitStroke(EXACT_LINE);
  await act(async () => router.navigate("/progress"));
  await flushUpdates();
  expect(
    screen.getByLabelText("Center line, Trace best 100%, Dots not tried, Freehand not tried"),
  ).toBeOnTheScreen();
});

test("a failed save keeps the result and can be repeated", async () => {
  const services = await openCenterLine();
  services.switches.set("failWrites", true);
  await submitStroke(EXACT_LINE);
  services.switches.set("failWrites", false);
  await pressControl("Save again");
  expect(await listAttempts(services)).toHaveLength(1);
});

test.each(["/brush/unknown", "/brush/heart?stage=unknown"])("%s is not found", async (path) => {
  await renderApp(await createOnboardedServices(), path);
  expect(screen.getByText("We couldn’t find that")).toBeOnTheScreen();
});

test("DrillLinks skips an unknown drill id", async () => {
  const { getAllByRole } = await render(<DrillLinks drillIds={["unknown", "leaf"]} />);
  expect(getAllByRole("button")).toHaveLength(1);
});
