import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

/** A failure message that screen readers announce when it appears. */
export function ErrorNotice(props: Pick<NoticeProps, "message" | "action">): ReactNode {
  useAnnouncement(props.message);
  return <Notice tone="error" icon="alert-circle-outline" {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  action: { alignSelf: "flex-start", marginLeft: -spacing.xs, marginBottom: -spacing.md },
});
