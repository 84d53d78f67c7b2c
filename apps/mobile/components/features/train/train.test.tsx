import { colorRounds } from "@halfmoon/content";
import { screen } from "expo-router/testing-library";
import { answerCorrectly } from "@/test/playTasks";
import { createOnboardedServices, pressControl, renderApp } from "@/test/renderApp";

const [firstRound, secondRound] = colorRounds;

async function answerFirstColorRound() {
  await renderApp(await createOnboardedServices(), "/train");
  await pressControl(/^Color, .* 0 of 40 complete$/);
  await pressControl(new RegExp(`^${firstRound.title}`));
  await answerCorrectly(firstRound.id);
}

test("Next continues with the trainer's following task", async () => {
  await answerFirstColorRound();
  await pressControl("Next");
  expect(screen.getByRole("heading", { name: secondRound.title })).toBeOnTheScreen();
});

test("the list shows the best score and completion after an answer", async () => {
  await answerFirstColorRound();
  await pressControl("Close");
  expect(screen.getByRole("button", { name: /Best: right, complete$/ })).toBeOnTheScreen();
});

test("the shape list opens with a guide to each shape", async () => {
  await renderApp(await createOnboardedServices(), "/trainer/shape");
  await pressControl("Almond", "radio");
  expect(screen.getByText("Soft, centered peak")).toBeOnTheScreen();
});
