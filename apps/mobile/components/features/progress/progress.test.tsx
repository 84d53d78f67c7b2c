import { selfCheckItems, shapeTasks } from "@halfmoon/content";
import { addDays } from "@halfmoon/engine";
import { screen } from "expo-router/testing-library";
import { insertAttempts } from "@/test/insertAttempts";
import { createOnboardedServices, pressControl, renderApp, reportLayout } from "@/test/renderApp";
import { findSvgViolations } from "@/test/svgRules";
import { TEST_TODAY } from "@/test/testServices";

const YESTERDAY = addDays(TEST_TODAY, -1);
const [firstItem] = selfCheckItems;

async function openProgress({ attempts = [], write = async (_tables) => {} } = {}) {
  const services = await createOnboardedServices();
  await insertAttempts(services, attempts);
  await services.repository.write(write);
  await renderApp(services, "/progress");
  return services;
}

async function openColorChart(attempts) {
  await openProgress({ attempts });
  await pressControl(/^Color/, "radio");
  await reportLayout("trend-chart", { width: 340, height: 160 });
}

function saveProgress(progress) {
  return { write: (tables) => tables.progress.save({ xp: 0, ...progress }) };
}

test("shows the level and the XP to the next one", async () => {
  await openProgress(saveProgress({ xp: 540, streak: 0, lastActiveDate: null }));
  expect(screen.getByLabelText("Apprentice, 540 XP. 360 XP to Practitioner")).toBeOnTheScreen();
});

test("names the practice days of this week only", async () => {
  await openProgress({ attempts: [{ localDate: "2026-06-07" }, { localDate: "2026-06-08" }] });
  expect(screen.getByLabelText("Practiced this week on Monday")).toBeOnTheScreen();
});

test("shows a hint in place of the chart without attempts", async () => {
  await openProgress();
  expect(screen.getByText("No answers here yet")).toBeOnTheScreen();
});

test("shows the score in place of the chart after one attempt", async () => {
  await openProgress({ attempts: [{ localDate: TEST_TODAY }] });
  await pressControl("Color, 100%", "radio");
  expect(screen.getByText("100% on your first day")).toBeOnTheScreen();
});

test("the chart's text alternative lists every point", async () => {
  await openColorChart([{ localDate: YESTERDAY, score: 0 }, { localDate: TEST_TODAY }]);
  expect(
    screen.getByLabelText("Color accuracy on your last 2 practice days. Jun 9: 0%. Today: 50%."),
  ).toBeOnTheScreen();
});

test("a constant trend draws only portable SVG", async () => {
  await openColorChart([{ localDate: YESTERDAY }, { localDate: TEST_TODAY }]);
  expect(findSvgViolations(screen.container)).toEqual([]);
});

test("dates the trend of a learner who returns after a year", async () => {
  await openColorChart([{ localDate: "2025-05-01" }, { localDate: "2025-05-02" }]);
  expect(screen.getByText("Last practiced May 2, 2025")).toBeOnTheScreen();
});

test("names a repeated shape error", async () => {
  const task = shapeTasks.find(({ params }) => params.includes("sideR"));
  const values = { ...task.target, sideR: task.target.sideR + task.tolerance };
  const attempt = {
    localDate: TEST_TODAY,
    taskType: "shape",
    taskId: task.id,
    answer: { kind: "shape", values },
  };
  await openProgress({ attempts: [attempt, attempt] });
  expect(screen.getByText("You tend to leave the right side wide")).toBeOnTheScreen();
});

test.each([
  [YESTERDAY, "5 of 7"],
  ["2026-06-01", "0 of 7"],
])("a streak of 5 that ended on %s shows as %s on its badge", async (lastActiveDate, expected) => {
  await openProgress(saveProgress({ streak: 5, lastActiveDate }));
  expect(screen.getByLabelText(`7-day streak, ${expected}, locked`)).toBeOnTheScreen();
});

test("an earned badge shows its local date", async () => {
  const at = new Date("2026-06-03T23:30:00").toISOString();
  await openProgress({
    write: (tables) => tables.progress.insertBadge({ badgeId: "sharpEye", at }),
  });
  expect(screen.getByLabelText("Sharp eye, Jun 3, earned")).toBeOnTheScreen();
});

test("the last self-check tick earns the badge", async () => {
  const otherIds = selfCheckItems.slice(1).map(({ id }) => id);
  await openProgress({ write: (tables) => tables.selfCheckTicks.setTicked(otherIds, true) });
  await pressControl(firstItem.text, "checkbox");
  expect(screen.getByLabelText("Self-check done, Today, earned")).toBeOnTheScreen();
});

test("a self-check tick reverts when its write fails", async () => {
  const { switches } = await openProgress();
  switches.set("failWrites", true);
  await pressControl(firstItem.text, "checkbox");
  expect(screen.getByRole("checkbox", { name: firstItem.text })).not.toBeChecked();
});

test("Retry loads the screen after a failed read", async () => {
  const services = await createOnboardedServices();
  await renderApp(services);
  services.switches.set("failReads", true);
  await pressControl(/^Progress:/);
  services.switches.set("failReads", false);
  await pressControl("Retry");
  expect(screen.getByText("Accuracy")).toBeOnTheScreen();
});
