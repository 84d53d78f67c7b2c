import { designs } from "@halfmoon/content";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { ServicesContext } from "@/services/services";
import { createQueryClient } from "@/state/queryClient";
import { createEntry } from "@/test/diary";
import { createTestServices } from "@/test/testServices";
import { findNonWorkletCaptures } from "@/test/worklets";
import { DesignDiaryEntries } from "./DesignDiaryEntries";
import { Comparison } from "./entry/Comparison";

// These render without the router's test helpers, which replace Reanimated with a mock.
jest.useFakeTimers();

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderWithServices(services, element) {
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={createQueryClient()}>
        <GestureHandlerRootView>{element}</GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await flushUpdates();
}

describe("Comparison", () => {
  const onRender = jest.fn();

  beforeEach(async () => {
    const services = createTestServices();
    const entry = await createEntry(services);
    await renderWithServices(
      services,
      <Profiler id="comparison" onRender={onRender}>
        <Comparison entry={entry} />
      </Profiler>,
    );
    await fireEvent(screen.getByRole("slider"), "layout", {
      nativeEvent: { layout: { width: 400, height: 400 } },
    });
    await flushUpdates();
    onRender.mockClear();
  });

  async function dragTo(x) {
    await act(() =>
      fireGestureHandler(getByGestureTestId("comparison-pan"), [{ x: 200 }, { x }, { x }, { x }]),
    );
    await flushUpdates();
  }

  function getDividerX() {
    return 400 + getAnimatedStyle(screen.getByTestId("comparison-clip")).transform[0].translateX;
  }

  test.each([
    [100, 100],
    [-50, 0],
    [450, 400],
  ])("a drag to x = %d puts the divider at %d", async (x, expectedX) => {
    await dragTo(x);
    expect(getDividerX()).toBe(expectedX);
  });

  test("a drag renders nothing", async () => {
    await dragTo(100);
    expect(onRender).not.toHaveBeenCalled();
  });

  test("the drag calls only worklets", () => {
    const { onUpdate } = getByGestureTestId("comparison-pan").config;
    expect(findNonWorkletCaptures(onUpdate)).toEqual([]);
  });

  test("a screen reader moves the divider and hears its position", async () => {
    const slider = screen.getByRole("slider");
    await fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    await flushUpdates();
    expect(getDividerX()).toBe(300);
    expect(slider).toHaveAccessibilityValue({ text: "75% before, 25% after" });
  });
});

describe("DesignDiaryEntries", () => {
  const [design, otherDesign] = designs;

  test("shows the entries of its design", async () => {
    const services = createTestServices();
    await createEntry(services, { designId: design.id });
    await createEntry(services, { designId: otherDesign.id });
    await renderWithServices(services, <DesignDiaryEntries designId={design.id} />);
    expect(screen.getByRole("button")).toHaveAccessibleName(new RegExp(`^${design.name}`));
  });

  test("shows nothing for a design without entries", async () => {
    await renderWithServices(createTestServices(), <DesignDiaryEntries designId={design.id} />);
    expect(screen.root).toBeEmptyElement();
  });
});
