import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { IconTile } from "@/components/ui/Tile";
import { useProfile } from "@/state/profile";
import { AppearanceCard } from "./AppearanceCard";
import { DataCard } from "./DataCard";
import { ProfileCard } from "./ProfileCard";
import { ReminderCard } from "./ReminderCard";

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <QueryContent query={useProfile()}>
        {(profile) =>
          profile && (
            <>
              <ProfileCard profile={profile} />
              <ReminderCard profile={profile} />
              <SectionHeader title="Appearance" />
              <AppearanceCard profile={profile} />
              <Deferred>
                <SectionHeader title="Your data" />
                <DataCard />
                <Card variant="list">
                  <ListRow
                    title="About Halfmoon"
                    subtitle="Safety and privacy"
                    leading={<IconTile icon="information-circle-outline" tone="secondaryAccent" />}
                    onPress={() => router.navigate("/about")}
                  />
                </Card>
              </Deferred>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
