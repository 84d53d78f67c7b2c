import { badges } from "@halfmoon/content";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInUp, ZoomIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BadgeEmblem } from "@/components/drawing/BadgeEmblem";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { dismissToast, type Toast, useToastStore } from "@/state/toasts";
import { durations, radius, shadows, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const VISIBLE_MILLISECONDS = 3500;

function getToastMessage(toast: Toast): string {
  if (toast.kind !== "badge") return toast.message;
  return `New badge: ${badges.find(({ id }) => id === toast.badgeId)?.name}`;
}

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles(themedStyles);
  const message = getToastMessage(toast);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissToast, VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View entering={FadeInUp.duration(durations.regular)} style={styles.card}>
      {toast.kind === "badge" ? (
        <Animated.View entering={ZoomIn.duration(durations.slow)}>
          <BadgeEmblem badgeId={toast.badgeId} height={36} />
        </Animated.View>
      ) : (
        <Icon
          name={toast.kind === "error" ? "alert-circle" : "checkmark-circle"}
          color={toast.kind}
        />
      )}
      <Text variant="secondaryStrong" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

/** Shows queued toasts one at a time. Touches pass through them. */
export function ToastHost(): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const toast = useToastStore(({ queue }) => queue[0]);
  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      <ToastCard key={getToastMessage(toast)} toast={toast} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  host: { position: "absolute", left: 52, right: 52, alignItems: "center", pointerEvents: "none" },
  card: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
