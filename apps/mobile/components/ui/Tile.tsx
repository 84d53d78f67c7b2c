import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { radius, sizes } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface TileProps {
  tone?: Tone;
  size?: number;
  children: ReactNode;
}

/** A tinted square that holds a decorative icon or thumbnail. */
export function Tile({ tone, size = sizes.touchTarget, children }: TileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.surfaceMuted;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone,
  size = sizes.touchTarget,
}: {
  icon: IconName;
  tone: Tone;
  size?: number;
}): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    overflow: "hidden",
  },
});
