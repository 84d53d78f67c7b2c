import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Text } from "./Text";

const MAXIMUM_HEIGHT_FRACTION = 0.8;

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called after the sheet has left the screen, whether the learner or `isOpen` closed it. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The platform's modal sheet, sized to its content. iOS rejects a second modal, such as the
 * camera, while the sheet is leaving, so open that one from `onClose`.
 */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { height } = useWindowDimensions();
  return (
    <BottomSheet
      index={isOpen ? 0 : -1}
      onClose={onClose}
      enablePanDownToClose
      backgroundStyle={styles.background}
    >
      <ScrollView style={{ maxHeight: height * MAXIMUM_HEIGHT_FRACTION }} bounces={false}>
        <View style={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, paddingHorizontal: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
}));
