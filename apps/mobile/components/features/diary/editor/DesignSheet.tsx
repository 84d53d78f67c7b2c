import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { type Design, designs } from "@halfmoon/content";
import type { ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { radius, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { DesignPicture } from "../../designs/DesignPicture";

const LIST_HEIGHT_FRACTION = 0.65;

interface DesignOptionProps {
  design: Design;
  isSelected: boolean;
  onPress: () => void;
}

function DesignOption({ design, isSelected, onPress }: DesignOptionProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      role="radio"
      label={design.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <DesignPicture design={design} style={[styles.picture, isSelected && styles.selected]} />
      {isSelected && (
        <View style={styles.mark}>
          <Icon name="checkmark" size={16} color="background" />
        </View>
      )}
      <Text
        variant="secondaryStrong"
        color={isSelected ? "accent" : "textPrimary"}
        maxFontSizeMultiplier={1.6}
      >
        {design.name}
      </Text>
    </Touchable>
  );
}

interface DesignSheetProps {
  isOpen: boolean;
  selectedId: string | undefined;
  onSelect: (designId: string | null) => void;
  onClose: () => void;
}

/** Not a `Sheet`, whose scroll view would mount every drawing at once. */
export function DesignSheet({
  isOpen,
  selectedId,
  onSelect,
  onClose,
}: DesignSheetProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { height, fontScale } = useWindowDimensions();
  const columnCount = fontScale > 1.1 ? 2 : 3;

  function selectDesign(designId: string | null): void {
    onClose();
    onSelect(designId);
  }

  return (
    <BottomSheet
      index={isOpen ? 0 : -1}
      onClose={onClose}
      enablePanDownToClose
      backgroundStyle={styles.background}
    >
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Link a design
        </Text>
        {selectedId ? (
          <TextButton label="Unlink" onPress={() => selectDesign(null)} />
        ) : (
          <TextButton label="Cancel" onPress={onClose} />
        )}
      </View>
      <FlatList
        key={columnCount}
        data={designs}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DesignOption
            design={item}
            isSelected={item.id === selectedId}
            onPress={() => selectDesign(item.id)}
          />
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        nestedScrollEnabled
        style={{ flexGrow: 0, height: height * LIST_HEIGHT_FRACTION }}
        contentContainerStyle={styles.list}
        columnWrapperStyle={styles.row}
      />
    </BottomSheet>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, paddingHorizontal: 0 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  list: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  row: { gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  picture: { aspectRatio: 1, borderRadius: radius.control },
  selected: { borderWidth: 2, borderColor: colors.accent },
  mark: {
    position: "absolute",
    top: spacing.xs + 2,
    right: spacing.xs + 2,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
