import { prepCases } from "@halfmoon/content";
import { screen } from "expo-router/testing-library";
import { createOnboardedServices, pressControl, renderApp } from "@/test/renderApp";

const prepCase = prepCases.find(({ id }) => id === "prep-thumb-in-lamp");
const correctOption = prepCase.options.find(({ id }) => id === prepCase.correctId);
const [chosenIncorrectOption, otherIncorrectOption] = prepCase.options.filter(
  (option) => option !== correctOption,
);

async function openCase() {
  await renderApp(await createOnboardedServices(), `/task/${prepCase.id}`);
}

test("the safety note is hidden until the case is answered", async () => {
  await openCase();
  expect(screen.getByText(prepCase.prompt)).toBeOnTheScreen();
  expect(screen.queryByText(prepCase.safetyNote)).toBeNull();
});

test("a correct answer shows the explanation, the safety note and the disclaimer", async () => {
  await openCase();
  await pressControl(correctOption.label);
  expect(screen.getByRole("heading", { name: "That’s right" })).toBeOnTheScreen();
  expect(screen.getByText(prepCase.explanation, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText(prepCase.safetyNote)).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test("an incorrect answer shows the reason of the chosen option only", async () => {
  await openCase();
  await pressControl(chosenIncorrectOption.label);
  expect(screen.getByText(chosenIncorrectOption.reason, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText(otherIncorrectOption.reason, { exact: false })).toBeNull();
});

test("the illustration stays on screen with the result", async () => {
  await openCase();
  await pressControl(correctOption.label);
  expect(screen.getByRole("img", { name: /The thumb is outside/ })).toBeOnTheScreen();
});
