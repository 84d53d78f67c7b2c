import { mistakeTasks } from "@halfmoon/content";
import { act, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { FLAW_DRAWINGS } from "@/components/drawing/flaws/FlawScene";
import { calculateViewBoxMapping, convertToViewPoint } from "@/components/drawing/viewBoxMapping";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  reportLayout,
} from "@/test/renderApp";

const task = mistakeTasks.find(({ id }) => id === "mistake-flooding");
const NAIL_CENTER = { x: 0, y: -90 };
const LARGE_CANVAS = { width: 398, height: 640 };
const SMALL_CANVAS = { width: 288, height: 300 };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openTask(canvasSize = LARGE_CANVAS) {
  const services = await createOnboardedServices();
  await renderApp(services, `/task/${task.id}`);
  await reportLayout("task-canvas", canvasSize);
  return services;
}

async function tapDrawingPoint(point, canvasSize = LARGE_CANVAS) {
  const mapping = calculateViewBoxMapping(FLAW_DRAWINGS[task.svgRef].viewBox, canvasSize);
  const activationEvent = { state: State.ACTIVE, ...convertToViewPoint(point, mapping) };
  await act(() => fireGestureHandler(getByGestureTestId("mistake-tap"), [activationEvent]));
  await flushUpdates();
}

function listAttempts(services) {
  return services.repository.read((tables) => tables.attempts.listRecent("mistake", 10));
}

async function getScores(services) {
  return (await listAttempts(services)).map(({ score }) => score);
}

test("acceptance check 5: a tap outside the zone scores 0 and reveals the zone and the explanation", async () => {
  const services = await openTask();
  await tapDrawingPoint(NAIL_CENTER);

  expect(await getScores(services)).toEqual([0]);
  expect(screen.getByTestId("flaw-zone", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText(task.explanation, { exact: false })).toBeOnTheScreen();
});

test("hides the zone and the flaw's name until the answer", async () => {
  await openTask();
  expect(screen.queryByTestId("flaw-zone", INCLUDE_HIDDEN)).toBeNull();
  expect(screen.queryByText(task.flawName, { exact: false })).toBeNull();
});

test.each([SMALL_CANVAS, LARGE_CANVAS])(
  "a tap just inside the zone scores 100 on a $width pt canvas",
  async (canvasSize) => {
    const services = await openTask(canvasSize);
    const { x, y, r } = task.flawZone;
    await tapDrawingPoint({ x, y: y - r + 1 }, canvasSize);
    expect(await getScores(services)).toEqual([100]);
  },
);

test("stores the tap in nail units", async () => {
  const services = await openTask();
  await tapDrawingPoint(NAIL_CENTER);
  const [{ answer }] = await listAttempts(services);
  expect(answer).toEqual({ kind: "tap", point: { x: expect.closeTo(0), y: expect.closeTo(-90) } });
});

test("a second tap does not change the verdict", async () => {
  await openTask();
  await tapDrawingPoint(NAIL_CENTER);
  await tapDrawingPoint(task.flawZone);
  expect(screen.getByRole("heading", { name: "Not quite" })).toBeOnTheScreen();
});

test("the switch shows the same nail done right", async () => {
  await openTask();
  await tapDrawingPoint(NAIL_CENTER);
  await pressControl("Done right", "switch");
  expect(screen.getByRole("img", { name: "Berry oval: done right" })).toBeOnTheScreen();
});

test.each([
  ["Cuticle", 100],
  ["Tip", 0],
])("choosing the region %s scores %d", async (regionName, expectedScore) => {
  const services = await openTask();
  await pressControl("Choose from descriptions");
  await pressControl(new RegExp(`^${regionName}\\.`));
  expect(await getScores(services)).toEqual([expectedScore]);
});
