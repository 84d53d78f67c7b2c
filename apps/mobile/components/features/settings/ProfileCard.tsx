import { formatInstant, type Profile } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile, Tile } from "@/components/ui/Tile";
import { spacing } from "@/theme/tokens";
import { LevelPicture } from "../onboarding/OnboardingPictures";
import { GOAL_OPTIONS, LEVEL_OPTIONS } from "../onboarding/questions";

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const startMonth = formatInstant(profile.createdAt, "MMM YYYY");
  return (
    <Card variant="list">
      <View style={styles.summary}>
        <Tile tone="accent" size={72}>
          <LevelPicture level={profile.level} />
        </Tile>
        <View style={styles.text}>
          <Text variant="eyebrow" color="accent">
            Since {startMonth}
          </Text>
          <Text variant="heading">{LEVEL_OPTIONS[profile.level].title}</Text>
          <Text variant="secondary" color="textSecondary">
            {profile.goals.map((goal) => GOAL_OPTIONS[goal].title).join(" · ")}
          </Text>
        </View>
      </View>
      <Divider />
      <ListRow
        title="Change level and goals"
        subtitle="Your history stays"
        leading={<IconTile icon="refresh-outline" tone="secondaryAccent" />}
        onPress={() => router.navigate("/redo-onboarding")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
