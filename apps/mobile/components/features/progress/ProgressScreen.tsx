import { type ReactNode, useDeferredValue } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useBadgeStatuses } from "@/state/badgeProgress";
import { useProgress } from "@/state/progress";
import { combineQueries } from "@/state/queryClient";
import { useSelfCheckTicks } from "@/state/selfCheck";
import { useTrends } from "@/state/trends";
import { BrushProgressCard } from "../brush/BrushProgressCard";
import { AccuracyCard } from "./AccuracyCard";
import { BadgeGrid } from "./BadgeGrid";
import { SelfCheck } from "./SelfCheck";
import { SummaryCard } from "./SummaryCard";

/** These start below the fold, so they load and mount after the first screenful. */
function LowerSections(): ReactNode {
  const badges = useBadgeStatuses();
  const { query: tickedIds, setTicked } = useSelfCheckTicks();
  const query = combineQueries({ badges, tickedIds });
  const isVisible = useDeferredValue(query.data !== undefined || query.error !== null, false);
  if (!isVisible) return null;
  return (
    <QueryContent query={query}>
      {(data) => (
        <>
          <BrushProgressCard />
          <BadgeGrid badges={data.badges} />
          <SelfCheck tickedIds={data.tickedIds} setTicked={setTicked} />
        </>
      )}
    </QueryContent>
  );
}

export function ProgressScreen(): ReactNode {
  const progress = useProgress();
  const trends = useTrends();
  return (
    <Screen header={<StackHeader title="Progress" />}>
      {/* Home has already read `progress`, so this card is part of the first frame. */}
      {progress.data && !trends.error && (
        <SummaryCard progress={progress.data} practicedDates={trends.data?.practicedDates} />
      )}
      <QueryContent query={combineQueries({ progress, trends })}>
        {(data) => (
          <>
            <AccuracyCard trends={data.trends} />
            <LowerSections />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
