import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { DiaryEffects } from "@/components/features/diary/DiaryEffects";

export { RecoveryScreen as ErrorBoundary } from "@/components/layout/RecoveryScreen";

/** Keeps the tabs under a screen that a link opens directly, so that Back leads Home. */
export const unstable_settings = { anchor: "(tabs)" };

/** Routes with horizontal drags, which iOS would otherwise read as a swipe back. */
const DRAG_ROUTE_PATTERN = /^(session|task\/|brush\/\[)/;

export default function MainLayout(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          gestureEnabled: !DRAG_ROUTE_PATTERN.test(route.name),
        })}
      />
      <DiaryEffects />
    </>
  );
}
