import { findArticle, type SelfCheckItem, selfCheckItems } from "@halfmoon/content";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { CheckMark } from "@/components/ui/CheckMark";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { SetTicked } from "@/state/ticks";
import { spacing } from "@/theme/tokens";

interface SelfCheckRowProps {
  item: SelfCheckItem;
  isTicked: boolean;
  setTicked: SetTicked<string>;
}

function SelfCheckRow({ item, isTicked, setTicked }: SelfCheckRowProps): ReactNode {
  const article = findArticle(item.articleId);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={item.text}
        aria-checked={isTicked}
        onPress={() => setTicked({ keys: [item.id], isTicked: !isTicked })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isTicked} />
        <Text style={styles.text}>{item.text}</Text>
      </Touchable>
      {article && (
        <Touchable
          role="link"
          label={`Tip: ${article.title}`}
          onPress={() => router.navigate(`/article/${article.id}`)}
          style={styles.tipLink}
        >
          <Icon name="bulb-outline" size={20} color="accent" />
          <Text variant="label" color="accent">
            Tip
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface SelfCheckProps {
  tickedIds: readonly string[];
  setTicked: SetTicked<string>;
}

export function SelfCheck({ tickedIds, setTicked }: SelfCheckProps): ReactNode {
  const tickedCount = selfCheckItems.filter(({ id }) => tickedIds.includes(id)).length;
  return (
    <>
      <SectionHeader
        title="Ready for first clients?"
        detail={`${tickedCount} of ${selfCheckItems.length}`}
      />
      <ProgressBar fraction={tickedCount / selfCheckItems.length} tone="success" />
      <Text variant="secondary" color="textSecondary">
        Tick what’s true for you today. This is your own check, not a license or a qualification.
      </Text>
      <Card variant="list">
        {selfCheckItems.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <SelfCheckRow
              item={item}
              isTicked={tickedIds.includes(item.id)}
              setTicked={setTicked}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  tipLink: { alignItems: "center", justifyContent: "center", marginRight: -spacing.sm },
});
