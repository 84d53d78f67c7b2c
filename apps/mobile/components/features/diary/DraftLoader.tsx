import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import type { DraftDetails } from "@/state/diary/drafts";
import type { QueryState } from "@/state/queryClient";

interface DraftLoaderProps {
  query: QueryState<DraftDetails | null>;
  /** Renders a whole screen. */
  children: (details: DraftDetails) => ReactNode;
}

/** Once there is data, a failed refetch keeps the screen, and with it any typed text. */
export function DraftLoader({ query, children }: DraftLoaderProps): ReactNode {
  if (query.data) return children(query.data);
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen header={<StackHeader />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
