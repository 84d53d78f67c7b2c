import type { Design } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { radius } from "@/theme/tokens";
import { DesignPicture } from "../designs/DesignPicture";

interface DesignRowProps {
  design: Design;
  /** Says what pressing the row does. */
  subtitle: string;
  onPress: () => void;
}

export function DesignRow({ design, subtitle, onPress }: DesignRowProps): ReactNode {
  return (
    <ListRow
      title={design.name}
      subtitle={subtitle}
      leading={<DesignPicture design={design} style={styles.picture} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: radius.control },
});
