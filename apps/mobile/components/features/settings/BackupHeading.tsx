import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { Tone } from "@/theme/colors";
import { spacing } from "@/theme/tokens";

interface BackupHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Names the current step of saving or restoring, and announces each new one. */
export function BackupHeading({ icon, tone, title, message }: BackupHeadingProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

export function FailureHeading(props: Pick<BackupHeadingProps, "title" | "message">): ReactNode {
  return <BackupHeading icon="alert-circle-outline" tone="error" {...props} />;
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs, padding: spacing.sm },
  title: { marginTop: spacing.sm },
});
