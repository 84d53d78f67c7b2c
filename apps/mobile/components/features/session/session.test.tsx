import { findTask } from "@halfmoon/content";
import { act, screen } from "expo-router/testing-library";
import { playTasks, readPlannedTaskIds } from "@/test/playTasks";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  returnToForeground,
} from "@/test/renderApp";

/** These goals plan a shape task, a prep case and a color round. */
const ANSWERS = { level: "novice", goals: ["shapes", "color", "prepSafety"] };

async function openHome({ progress, now } = {}) {
  const services = await createOnboardedServices(ANSWERS);
  if (progress) await services.repository.write((tables) => tables.progress.save(progress));
  if (now) services.clock.setNow(now);
  await renderApp(services);
  return services;
}

async function playSession(services, date = undefined) {
  await pressControl("Start");
  await playTasks(await readPlannedTaskIds(services, date));
}

function readProgress(services) {
  return services.repository.read((tables) => tables.progress.get());
}

test("acceptance check 2: a first session lists 3 tasks and takes at most 4 minutes", async () => {
  await openHome();
  expect(screen.getByText("3 tasks, about 3 minutes")).toBeOnTheScreen();
  expect(screen.getAllByText("New for you")).toHaveLength(3);
});

test("acceptance check 10: finishing after a 3-day streak gives streak 4 and the 20 XP bonus", async () => {
  const services = await openHome({
    progress: { xp: 100, streak: 3, lastActiveDate: "2026-06-09" },
  });
  await playSession(services);
  await pressControl("Done");
  expect(
    screen.getByRole("button", { name: "Progress: day streak 4, Novice, 150 / 300 XP" }),
  ).toBeOnTheScreen();
});

test("the summary explains each answer", async () => {
  const services = await openHome();
  await playSession(services);
  const [, prepCaseId] = await readPlannedTaskIds(services);
  expect(
    screen.getByText(findTask(prepCaseId).task.explanation, { exact: false }),
  ).toBeOnTheScreen();
});

test("the summary lists the badge that the session earned", async () => {
  await playSession(await openHome());
  expect(screen.getByText("Finish a daily session.")).toBeOnTheScreen();
});

test("resumes at the first unanswered task after a restart", async () => {
  const services = await openHome();
  await pressControl("Start");
  await playTasks((await readPlannedTaskIds(services)).slice(0, 1));
  await screen.unmount();
  await renderApp(services);
  expect(screen.getByText("2 tasks left, about 2 minutes")).toBeOnTheScreen();
  await pressControl("Continue");
  expect(screen.getByRole("progressbar", { name: "Step 2 of 3" })).toBeOnTheScreen();
});

test("Home offers a refresher once the session is done", async () => {
  await playSession(await openHome());
  await pressControl("Done");
  expect(screen.getByRole("button", { name: /Optional refresher/ })).toBeOnTheScreen();
});

describe("dates", () => {
  test("Home shows streak 0 after a missed day", async () => {
    await openHome({ progress: { xp: 0, streak: 5, lastActiveDate: "2026-06-08" } });
    expect(screen.getByRole("button", { name: /^Progress: day streak 0/ })).toBeOnTheScreen();
  });

  test("a finish at 20:25 on December 31 counts for December 31", async () => {
    const services = await openHome({ now: "2026-12-31T20:25:00" });
    await playSession(services, "2026-12-31");
    expect((await readProgress(services)).lastActiveDate).toBe("2026-12-31");
  });

  test("an app left open overnight plans the new day at midnight", async () => {
    const services = await openHome({ now: "2026-06-10T23:59:00" });
    await playSession(services);
    await pressControl("Done");
    services.clock.setNow("2026-06-11T00:00:01");
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  test("an app suspended overnight plans the new day on foreground", async () => {
    const services = await openHome();
    await playSession(services);
    await pressControl("Done");
    services.clock.setNow("2026-06-11T07:00:00");
    await returnToForeground();
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  async function finishSessionAfterMidnight() {
    const services = await openHome({ now: "2026-06-10T23:58:00" });
    await pressControl("Start");
    services.clock.setNow("2026-06-11T00:01:00");
    await returnToForeground();
    await playTasks(await readPlannedTaskIds(services));
    return services;
  }

  test("a session open at midnight finishes under its own date", async () => {
    const services = await finishSessionAfterMidnight();
    expect(await readProgress(services)).toMatchObject({ streak: 1, lastActiveDate: "2026-06-10" });
  });

  test("the new day's plan stays available after finishing past midnight", async () => {
    await finishSessionAfterMidnight();
    await pressControl("Done");
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  test("a session left open for days gives way to today's", async () => {
    const services = await openHome();
    await pressControl("Start");
    await playTasks((await readPlannedTaskIds(services)).slice(0, 1));
    services.clock.setNow("2026-06-13T09:00:00");
    await returnToForeground();
    expect(screen.getByRole("progressbar", { name: "Step 1 of 3" })).toBeOnTheScreen();
  });
});
