import Constants from "expo-constants";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { IconTile, Tile } from "@/components/ui/Tile";
import type { Tone } from "@/theme/colors";
import { spacing } from "@/theme/tokens";
import { LevelPicture } from "../onboarding/OnboardingPictures";

interface Topic {
  title: string;
  icon: IconName;
  tone: Tone;
  paragraphs: string[];
}

const TOPICS: Topic[] = [
  {
    title: "Safety",
    icon: "medkit-outline",
    tone: "warning",
    paragraphs: [
      "Halfmoon is general education, not medical advice. If your skin or nails react to a product, stop using it and see a dermatologist.",
      "Levels, badges and the self-check show your practice. They aren’t a license or a qualification.",
    ],
  },
  {
    title: "Privacy",
    icon: "lock-closed-outline",
    tone: "success",
    paragraphs: [
      "Halfmoon sends nothing anywhere. There’s no account, no advertising and no tracking. Your answers, notes and photos are stored on this phone.",
      "Your phone’s own backup, such as iCloud or Google, may include them. A picture you share or a backup you save goes only where you send it.",
      "A backup file has no password, so anyone who has it can see your notes and photos.",
    ],
  },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={styles.header}>
        <Tile tone="accent" size={80}>
          <LevelPicture level="confident" />
        </Tile>
        <Text variant="title" style={styles.name}>
          Halfmoon
        </Text>
        <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
      </View>
      {TOPICS.map(({ title, icon, tone, paragraphs }) => (
        <Card key={title}>
          <View style={styles.topicHeader}>
            <IconTile icon={icon} tone={tone} />
            <Text variant="subheading" role="heading">
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
  topicHeader: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
