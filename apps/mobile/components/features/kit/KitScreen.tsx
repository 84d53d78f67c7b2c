import { designs, type KitItem, kitItems } from "@halfmoon/content";
import { matchDesignsToKit } from "@halfmoon/engine";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { goBack } from "@/components/layout/goBack";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { formatCount } from "@/components/ui/formatCount";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useKit } from "@/state/kit";
import { spacing } from "@/theme/tokens";
import { KitItemGrid } from "./KitItemGrid";

const GROUP_TITLES: Record<KitItem["group"], string> = {
  basics: "Basics",
  gels: "Gel colors",
  effects: "Effects and stamping",
  tools: "Tools",
  extras: "Gels and decorations",
};

const GROUPS = Object.entries(GROUP_TITLES).map(([key, title]) => ({
  key,
  title,
  items: kitItems.filter(({ group }) => group === key),
}));

function KitFooter({ ownedIds }: { ownedIds: string[] }): ReactNode {
  const { canDoNow, missingOne } = matchDesignsToKit(designs, ownedIds);
  return (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.summary}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {formatCount(canDoNow.length, "design")} ready
        </Text>
        {missingOne.length > 0 && (
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {missingOne.length} more, one item away
          </Text>
        )}
      </View>
      <Button label="Done" onPress={goBack} style={styles.doneButton} />
    </View>
  );
}

export function KitScreen(): ReactNode {
  const { query, setTicked } = useKit();

  function renderGroup(
    { key, title, items }: (typeof GROUPS)[number],
    ownedIds: string[],
  ): ReactElement {
    const missingIds = items.map(({ id }) => id).filter((id) => !ownedIds.includes(id));
    return (
      <View style={styles.group}>
        <SectionHeader
          title={title}
          detail={`${items.length - missingIds.length} of ${items.length}`}
        />
        <KitItemGrid items={items} ownedIds={ownedIds} setOwned={setTicked} />
        {key === "basics" && missingIds.length === 0 && (
          <Notice tone="success" icon="checkmark-done" message="You have all the basics." />
        )}
        {key === "basics" && missingIds.length > 0 && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label="I have all the basics"
            onPress={() => setTicked({ keys: missingIds, isTicked: true })}
          />
        )}
      </View>
    );
  }

  return (
    <Screen
      body="fixed"
      header={<StackHeader title="My kit" />}
      footer={query.data && <KitFooter ownedIds={query.data} />}
    >
      <QueryContent isInFixedBody query={query}>
        {(ownedIds) => (
          <FlatList
            data={GROUPS}
            extraData={ownedIds}
            renderItem={({ item }) => renderGroup(item, ownedIds)}
            ListHeaderComponent={
              <Text color="textSecondary">Tick what you own. A close shade counts.</Text>
            }
            initialNumToRender={2}
            maxToRenderPerBatch={1}
            contentContainerStyle={screenStyles.content}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1 },
  doneButton: { minWidth: 112 },
});
