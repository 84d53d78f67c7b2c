import { screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/testServices";

async function openGoalStep(services = createTestServices()) {
  await renderApp(services);
  await pressControl("Continue");
  return services;
}

test("requires at least one goal", async () => {
  await openGoalStep();
  expect(screen.getByRole("button", { name: "Build my starter set" })).toBeDisabled();
});

test("stores the chosen level and goals", async () => {
  const services = createTestServices();
  await renderApp(services);
  await pressControl(/^Learning/, "radio");
  await pressControl("Continue");
  await pressControl(/^Color/, "checkbox");
  await pressControl("Build my starter set");

  const profile = await services.repository.read((tables) => tables.profile.get());
  expect(profile).toMatchObject({ level: "learning", goals: ["color"] });
  expect(screen.getByText("Today’s session")).toBeOnTheScreen();
});

test("keeps the chosen goals when the write fails", async () => {
  const services = await openGoalStep();
  await pressControl(/^Color/, "checkbox");
  services.switches.set("failWrites", true);
  await pressControl("Build my starter set");

  expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /^Color/ })).toBeChecked();
});
