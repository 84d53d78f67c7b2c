import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { ServicesContext } from "@/services/services";
import { usePreferenceStore } from "@/state/preferences";
import { saveOnboarding } from "@/state/profile";
import { useToastStore } from "@/state/toasts";
import { createTestServices } from "./testServices";

beforeEach(() => AsyncStorage.clear());

/** Returns test services whose learner has finished onboarding. */
export async function createOnboardedServices(answers = { level: "novice", goals: ["shapes"] }) {
  const services = createTestServices();
  await services.repository.write((tables) =>
    saveOnboarding(tables, answers, services.clock.getNow()),
  );
  return services;
}

/** Lets queued database operations, queries and short animations finish. */
export async function flushUpdates() {
  for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Launches the real routes. Unmount and call it again with the same `services` to restart. */
export async function renderApp(services, initialUrl = "/") {
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  AppState.addEventListener.mockClear();
  const result = await renderRouter("./apps/mobile/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return result;
}

export async function pressControl(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Jest has no layout pass, so a view that measures itself needs its size reported. */
export async function reportLayout(testId, { width, height }) {
  await fireEvent(await screen.findByTestId(testId), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}

export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([event], index) => event === "change" && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => {
    for (const listener of listeners) listener("active");
  });
  await flushUpdates();
}
