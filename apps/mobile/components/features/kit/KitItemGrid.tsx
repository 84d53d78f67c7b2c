import type { KitItem } from "@halfmoon/content";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KitItemPicture } from "@/components/drawing/kit/KitItemPicture";
import { Deferred } from "@/components/ui/Deferred";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useServices } from "@/services/services";
import type { SetTicked } from "@/state/ticks";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

/** Above this scale, a long word no longer fits a quarter of the screen. */
const LARGE_FONT_SCALE = 1.15;

interface KitItemTileProps {
  item: KitItem;
  isOwned: boolean;
  setOwned: SetTicked<string>;
}

const KitItemTile = memo(function KitItemTile({
  item,
  isOwned,
  setOwned,
}: KitItemTileProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { haptics } = useServices();
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;

  function toggleOwned(): void {
    haptics.play("tap");
    setOwned({ keys: [item.id], isTicked: !isOwned });
  }

  return (
    <Touchable
      role="checkbox"
      label={item.name}
      aria-checked={isOwned}
      onPress={toggleOwned}
      style={[styles.tile, isTextLarge && styles.wideTile]}
    >
      <View style={[styles.picture, isOwned && styles.ownedPicture]}>
        <Deferred>
          <KitItemPicture item={item} />
        </Deferred>
      </View>
      <View style={[styles.mark, isOwned && styles.ownedMark]}>
        <Icon
          name={isOwned ? "checkmark" : "add"}
          size={14}
          color={isOwned ? "surface" : "textSecondary"}
        />
      </View>
      <Text variant="label" color={isOwned ? "textPrimary" : "textSecondary"} align="center">
        {item.name}
      </Text>
    </Touchable>
  );
});

interface KitItemGridProps {
  items: readonly KitItem[];
  ownedIds: readonly string[];
  setOwned: SetTicked<string>;
}

export function KitItemGrid({ items, ownedIds, setOwned }: KitItemGridProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <KitItemTile
          key={item.id}
          item={item}
          isOwned={ownedIds.includes(item.id)}
          setOwned={setOwned}
        />
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: "25%", gap: spacing.xs, padding: spacing.xs },
  wideTile: { width: "50%" },
  picture: {
    height: 72,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  ownedPicture: { borderColor: colors.success, backgroundColor: colors.successTint },
  mark: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownedMark: { borderColor: colors.success, backgroundColor: colors.success },
}));
