import type { Progress, StarterSet } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { IconButton } from "@/components/ui/IconButton";
import { usePrefetchedScreens } from "@/state/prefetch";
import { useStarterSet } from "@/state/profile";
import { useProgress } from "@/state/progress";
import { combineQueries } from "@/state/queryClient";
import { type SessionDetails, useSession } from "@/state/session";
import { useLastClockReading, useToday } from "@/state/today";
import { LevelCard } from "./LevelCard";
import { SessionCard } from "./SessionCard";
import { StarterSetSection } from "./StarterSetSection";

function getGreeting(hour: number): string {
  if (hour < 5 || hour >= 18) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}

interface HomeContentProps {
  progress: Progress;
  sessionDetails: SessionDetails;
  starterSet: StarterSet;
}

function HomeContent({ progress, sessionDetails, starterSet }: HomeContentProps): ReactNode {
  usePrefetchedScreens();
  return (
    <>
      <LevelCard progress={progress} />
      <SessionCard details={sessionDetails} />
      <StarterSetSection starterSet={starterSet} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const greeting = getGreeting(useLastClockReading().getHours());
  const query = combineQueries({
    progress: useProgress(),
    sessionDetails: useSession(useToday()),
    starterSet: useStarterSet(),
  });
  const actions = (
    <>
      <IconButton icon="images-outline" label="Diary" onPress={() => router.navigate("/diary")} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.navigate("/settings")}
      />
    </>
  );
  return (
    <Screen isTab header={<TabHeader title={greeting} actions={actions} />}>
      <QueryContent query={query}>{(data) => <HomeContent {...data} />}</QueryContent>
    </Screen>
  );
}
