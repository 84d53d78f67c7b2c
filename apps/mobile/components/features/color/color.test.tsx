import { colorRounds } from "@halfmoon/content";
import { screen } from "expo-router/testing-library";
import { createOnboardedServices, pressControl, renderApp } from "@/test/renderApp";

const round = colorRounds.find(({ id }) => id === "color-coolest-red");

async function answerRound(label) {
  const services = await createOnboardedServices();
  await renderApp(services, `/task/${round.id}`);
  await pressControl(label);
  return services;
}

test.each([
  ["Cherry", 100],
  ["Brick", 0],
])("choosing %s stores a score of %i", async (label, score) => {
  const { repository } = await answerRound(label);
  const attempts = await repository.read((tables) => tables.attempts.listRecent("color", 2));
  expect(attempts).toMatchObject([{ taskId: round.id, score }]);
});

test("a wrong answer marks the chosen option and the right one", async () => {
  await answerRound("Brick");
  expect(screen.getByLabelText("Brick, your answer, not right")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cherry, right answer")).toBeOnTheScreen();
});

test("a wrong answer shows its own reason", async () => {
  await answerRound("Brick");
  const { reason } = round.options.find(({ id }) => id === "brick");
  expect(screen.getByText(`You chose: Brick. ${reason}`)).toBeOnTheScreen();
});

test("the options are disabled after the answer", async () => {
  await answerRound("Brick");
  expect(screen.getByLabelText("Poppy")).toBeDisabled();
});
