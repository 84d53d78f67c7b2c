import { articles, colorRounds, designs } from "@halfmoon/content";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  reportLayout,
} from "@/test/renderApp";
import { createTestServices } from "@/test/testServices";

test("acceptance check 1: onboarding as Novice with Shapes leads to 6 designs, 6 tips, streak 0 and XP 0", async () => {
  await renderApp(createTestServices());
  await pressControl(/^Novice/, "radio");
  await pressControl("Continue");
  await pressControl(/^Shapes/, "checkbox");
  await pressControl("Build my starter set");
  await reportLayout("starter-designs", { width: 390, height: 200 });
  await fireEvent(screen.getByTestId("starter-designs"), "contentSizeChange", 1000, 200);
  await flushUpdates();

  expect(designs.filter(({ name }) => screen.queryByText(name))).toHaveLength(6);
  expect(articles.filter(({ title }) => screen.queryByText(title))).toHaveLength(6);
  expect(
    screen.getByRole("button", { name: "Progress: day streak 0, Novice, 0 / 300 XP" }),
  ).toBeOnTheScreen();
});

test("a learner with a profile but no cached flag lands on Home", async () => {
  await renderApp(await createOnboardedServices());
  expect(screen.getByText("Today’s session")).toBeOnTheScreen();
});

test("a cached flag without a profile leads to onboarding", async () => {
  await AsyncStorage.setItem("isOnboarded", "true");
  await renderApp(createTestServices());
  expect(screen.getByText("Where are you starting?")).toBeOnTheScreen();
});

test("Retry recovers from a failed read", async () => {
  const services = await createOnboardedServices();
  services.switches.set("failReads", true);
  await renderApp(services);
  services.switches.set("failReads", false);
  await pressControl("Retry");
  expect(screen.getByText("Today’s session")).toBeOnTheScreen();
});

test("a database from a newer version asks for an update", async () => {
  const services = createTestServices();
  services.database.sqlite.exec("PRAGMA user_version = 99");
  await renderApp(services);
  expect(screen.getByText("Halfmoon needs an update")).toBeOnTheScreen();
});

test("a render error shows the recovery screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const services = await createOnboardedServices();
  const taskRefsWithoutReason = JSON.stringify([{ type: "color", id: colorRounds[0].id }]);
  services.database.sqlite.run(
    "INSERT INTO sessions VALUES ('s', '2026-06-10', ?, 'pending', NULL)",
    [taskRefsWithoutReason],
  );
  await renderApp(services);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  consoleError.mockRestore();
});
