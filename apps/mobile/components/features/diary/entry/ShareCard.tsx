import { type DiaryEntry, getShapeGeometry, PHOTO_SLOTS, type PhotoSlot } from "@halfmoon/engine";
import type { ReactNode, Ref } from "react";
import { type LayoutChangeEvent, StyleSheet, View, type ViewInstance } from "react-native";
import { HalfMoonLayers } from "@/components/drawing/HalfMoonLayers";
import { NailSwatch } from "@/components/drawing/NailSwatch";
import { Text } from "@/components/ui/Text";
import { SHARE_IMAGE_SIZE } from "@/state/diary/sharing";
import { lightColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import { ThemeContext, themes } from "@/theme/useTheme";
import { getEntryTitle } from "../diaryText";
import { Photo } from "../Photo";
import { SlotLabel } from "../SlotLabel";

interface ShareCardProps {
  ref: Ref<ViewInstance>;
  entry: DiaryEntry;
  onLayout: (event: LayoutChangeEvent) => void;
  onPhotoLoad: (slot: PhotoSlot) => void;
  onPhotoMissing: () => void;
}

/** The picture that is shared. It ignores the theme and the text size, and never shows the note. */
export function ShareCard({
  ref,
  entry,
  onLayout,
  onPhotoLoad,
  onPhotoMissing,
}: ShareCardProps): ReactNode {
  return (
    <ThemeContext value={themes.light}>
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        onLayout={onLayout}
        style={styles.card}
      >
        <View style={styles.photos}>
          {PHOTO_SLOTS.map((slot) => (
            <View key={slot} style={styles.photo}>
              <Photo
                fileName={entry[`${slot}Uri`]}
                onLoad={() => onPhotoLoad(slot)}
                onMissing={onPhotoMissing}
              />
              <SlotLabel slot={slot} maximumFontScale={1} />
            </View>
          ))}
        </View>
        <View style={styles.caption}>
          <Text
            variant="bodyStrong"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.title}
          >
            {getEntryTitle(entry)}
          </Text>
          <NailSwatch geometry={getShapeGeometry("almond", 180)} height={20}>
            <HalfMoonLayers
              polishHex={lightColors.accent}
              moonHex={lightColors.accentTint}
              radius={46}
            />
          </NailSwatch>
          <Text variant="label" color="accent" allowFontScaling={false}>
            Halfmoon
          </Text>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: SHARE_IMAGE_SIZE.width / SHARE_IMAGE_SIZE.height,
    padding: spacing.sm,
    paddingBottom: 0,
    backgroundColor: lightColors.background,
  },
  photos: { flex: 1, flexDirection: "row", gap: spacing.xs },
  photo: { flex: 1, borderRadius: radius.control, overflow: "hidden" },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
