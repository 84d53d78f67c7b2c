import { type DiaryEntry, PHOTO_SLOTS, type PhotoSlot } from "@halfmoon/engine";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { useServices } from "@/services/services";
import { classifyFailure } from "@/state/diary/failures";
import { shareEntryImage } from "@/state/diary/sharing";
import { radius, shadows, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { ShareCard } from "./ShareCard";

const LOAD_TIMEOUT_MILLISECONDS = 10_000;

export type ShareFailure = "photoMissing" | "diskFull" | "shareFailed";

interface ShareOverlayProps {
  entry: DiaryEntry;
  /** Called with `null` once the share sheet has closed. */
  onFinish: (failure: ShareFailure | null) => void;
}

/**
 * Shows the picture, since capturing a hidden view is unreliable, and shares it as soon as it is
 * laid out and both photos have loaded.
 */
export function ShareOverlay({ entry, onFinish }: ShareOverlayProps): ReactNode {
  const styles = useStyles(themedStyles);
  const services = useServices();
  const insets = useSafeAreaInsets();
  const cardRef = useRef<ViewInstance>(null);
  const { size, onLayout } = useLayoutSize();
  const [loadedSlots, setLoadedSlots] = useState<PhotoSlot[]>([]);
  const isReady = size !== undefined && PHOTO_SLOTS.every((slot) => loadedSlots.includes(slot));
  useAnnouncement("Preparing your picture");

  const reportTimeout = useEffectEvent(() => onFinish("shareFailed"));
  const shareCard = useEffectEvent(async (card: ViewInstance) => {
    try {
      await shareEntryImage(services, entry, card);
      onFinish(null);
    } catch (error) {
      const failure = await classifyFailure(services.files, error);
      onFinish(failure === "diskFull" ? failure : "shareFailed");
    }
  });

  useEffect(() => {
    if (isReady && cardRef.current) {
      void shareCard(cardRef.current);
      return;
    }
    const timer = setTimeout(reportTimeout, LOAD_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Text variant="subheading" role="heading" align="center">
        Your before and after
      </Text>
      <View style={styles.cardFrame}>
        <ShareCard
          ref={cardRef}
          entry={entry}
          onLayout={onLayout}
          onPhotoLoad={(slot) => setLoadedSlots((slots) => [...slots, slot])}
          onPhotoMissing={() => onFinish("photoMissing")}
        />
      </View>
      <Text variant="secondary" color="textSecondary" align="center">
        Only this picture is shared. Your note stays private.
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  overlay: { gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.surfaceMuted },
  cardFrame: {
    borderRadius: radius.card,
    overflow: "hidden",
    boxShadow: shadows.raised,
  },
}));
