import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { IconTile } from "@/components/ui/Tile";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Shown in place of a route that threw while rendering. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // An error during launch would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        picture={<IconTile icon="bandage-outline" tone="warning" size={64} />}
        title="Something went wrong"
        message="Your progress and photos are safe."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </Screen>
  );
}
