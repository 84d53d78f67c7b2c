import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/Tile";
import { NewerDatabaseError } from "@/storage/migrate";
import { EmptyState } from "./EmptyState";

export function ReadErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  if (error instanceof NewerDatabaseError) {
    return (
      <EmptyState
        picture={<IconTile icon="arrow-up-circle-outline" tone="info" size={64} />}
        title="Halfmoon needs an update"
        message="Your data was saved by a newer version. It’s untouched, and will open once you update the app."
      />
    );
  }
  return (
    <EmptyState
      picture={<IconTile icon="alert-circle-outline" tone="error" size={64} />}
      title="We couldn’t load this"
      message="Nothing has been deleted. If it keeps happening, check that your phone has free space."
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
