import type { PhotoSlot } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PhotoSource } from "@/services/photos";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";
import { SLOT_LABELS } from "../diaryText";
import { Thumbnail } from "../Photo";
import { SlotLabel } from "../SlotLabel";
import { EmptySlotPicture } from "./EmptySlotPicture";

const SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: "camera", label: "Camera", icon: "camera-outline" },
  { source: "gallery", label: "Gallery", icon: "images-outline" },
];

interface PhotoFieldProps {
  slot: PhotoSlot;
  fileName: string | null;
  isBusy: boolean;
  isInvalid: boolean;
  onPick: (source: PhotoSource) => void;
}

export function PhotoField({
  slot,
  fileName,
  isBusy,
  isInvalid,
  onPick,
}: PhotoFieldProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const name = `${SLOT_LABELS[slot]} photo`;
  const overlay = (
    <>
      {isBusy && (
        <View style={[StyleSheet.absoluteFill, styles.busy]}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      )}
      <SlotLabel slot={slot} />
    </>
  );
  return (
    <Card style={[styles.card, isInvalid && styles.invalid]}>
      {fileName ? (
        <View accessible role="img" aria-label={name} style={styles.picture}>
          <Thumbnail fileName={fileName} />
          {overlay}
        </View>
      ) : (
        <Touchable
          label={`Take the ${slot} photo`}
          onPress={() => onPick("camera")}
          style={styles.picture}
        >
          <EmptySlotPicture slot={slot} />
          {overlay}
        </Touchable>
      )}
      <View style={styles.sources}>
        {SOURCES.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            label={`${name} from ${source}`}
            onPress={() => onPick(source)}
            style={styles.source}
          >
            <Icon name={icon} color="accent" />
            <Text variant="label">{label}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { flex: 1, gap: 0, padding: 0, overflow: "hidden" },
  invalid: { borderColor: colors.error },
  picture: { aspectRatio: 9 / 10, backgroundColor: colors.surfaceMuted },
  busy: { justifyContent: "center", backgroundColor: colors.surfaceMuted, opacity: 0.85 },
  sources: { flexDirection: "row", flexWrap: "wrap" },
  source: { flexGrow: 1, alignItems: "center", gap: 2, padding: spacing.sm },
}));
