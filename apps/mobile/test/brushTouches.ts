import { act } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DRILL_VIEW_BOX } from "@/components/drawing/brush/DrillScene";
import { calculateViewBoxMapping, convertToViewPoint } from "@/components/drawing/viewBoxMapping";

export const CANVAS_SIZE = { width: 358, height: 540 };

/** `fireGestureHandler` cannot send raw touches, so tests call the gesture's callbacks. */
export function getPaintCallbacks() {
  return getByGestureTestId("paint-gesture").config;
}

function callTouchCallback(phase, point, { id = 0, size = CANVAS_SIZE }) {
  const viewPoint = convertToViewPoint(point, calculateViewBoxMapping(DRILL_VIEW_BOX, size));
  getPaintCallbacks()[`onTouches${phase}`]({ changedTouches: [{ id, ...viewPoint }] });
}

/** `phase` is Down, Move, Up or Cancel, and `point` is in nail units. */
export function sendTouch(phase, point, options = {}) {
  return act(async () => {
    callTouchCallback(phase, point, options);
    await jest.advanceTimersByTimeAsync(20);
  });
}

export async function paintStroke(stroke, size = CANVAS_SIZE) {
  await sendTouch("Down", stroke[0], { size });
  for (const point of stroke.slice(1)) callTouchCallback("Move", point, { size });
  await sendTouch("Up", stroke.at(-1), { size });
}
