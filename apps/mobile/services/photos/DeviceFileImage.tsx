import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import type { FileImageProps } from ".";

export function DeviceFileImage({ uri, onLoad, onError }: FileImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      onLoad={onLoad}
      onError={onError}
      // Android fades an image in after `onLoad`, and a capture would record it half faded.
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
