import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/Tile";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        picture={<IconTile icon="compass-outline" tone="accent" size={64} />}
        title="We couldn’t find that"
        message="The link may be old, or what it led to is gone."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
