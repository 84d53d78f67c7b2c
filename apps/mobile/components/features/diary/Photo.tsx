import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getPhotoUri } from "@/services/photos/photoFiles";
import { useServices } from "@/services/services";
import { useThumbnailUri } from "@/state/diary/queries";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

interface PhotoProps {
  fileName: string;
  onLoad?: () => void;
  onMissing?: () => void;
}

/** Covers its parent with the full photo, or with a placeholder if the file does not load. */
export function Photo({ fileName, onLoad, onMissing }: PhotoProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { files, FileImage } = useServices();
  const [missingFileName, setMissingFileName] = useState<string>();

  function markMissing(): void {
    setMissingFileName(fileName);
    onMissing?.();
  }

  if (missingFileName !== fileName) {
    return <FileImage uri={getPhotoUri(files, fileName)} onLoad={onLoad} onError={markMissing} />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name="image-outline" size={28} color="textSecondary" />
      <Text variant="label" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        Photo missing
      </Text>
    </View>
  );
}

/** Like `Photo`, from a small copy. Shows the full photo if that copy cannot be built or read. */
export function Thumbnail({ fileName, onMissing }: Omit<PhotoProps, "onLoad">): ReactNode {
  const { FileImage } = useServices();
  const { data: uri, isError } = useThumbnailUri(fileName);
  const [unreadableUri, setUnreadableUri] = useState<string>();

  if (isError || (uri && uri === unreadableUri)) {
    return <Photo fileName={fileName} onMissing={onMissing} />;
  }
  return uri ? <FileImage uri={uri} onError={() => setUnreadableUri(uri)} /> : null;
}

const themedStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
