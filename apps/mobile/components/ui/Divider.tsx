import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

export function Divider(): ReactNode {
  return <View style={useStyles(themedStyles).divider} />;
}

const themedStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
