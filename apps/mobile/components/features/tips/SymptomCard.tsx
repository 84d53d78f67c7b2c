import type { Symptom } from "@halfmoon/content";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, TouchableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ArticleLink } from "../task/ArticleLink";
import { MarkedItem } from "./MarkedItem";
import { URGENCY_PRESENTATIONS } from "./urgencies";

function HelpBanner({ help }: { help: NonNullable<Symptom["help"]> }): ReactNode {
  const { colors } = useTheme();
  const { label, icon, backgroundColor, labelColor, adviceColor } =
    URGENCY_PRESENTATIONS[help.urgency];
  return (
    <View style={[styles.banner, { backgroundColor: colors[backgroundColor] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={labelColor} />
        <Text variant="subheading" color={labelColor} style={styles.fill}>
          {label}
        </Text>
      </View>
      <Text color={adviceColor}>{help.advice}</Text>
    </View>
  );
}

function ItemList({
  title,
  items,
  isNumbered = false,
}: {
  title: string;
  items: string[];
  isNumbered?: boolean;
}): ReactNode {
  return (
    <View style={styles.list}>
      <Text variant="eyebrow" color="textSecondary">
        {title}
      </Text>
      {items.map((item, index) => (
        <MarkedItem key={item} number={isNumbered ? index + 1 : undefined}>
          <Text>{item}</Text>
        </MarkedItem>
      ))}
    </View>
  );
}

export function SymptomCard({ symptom }: { symptom: Symptom }): ReactNode {
  const { title, help, causes, steps, articleIds } = symptom;
  const stepList = <ItemList title="What to do" items={steps} isNumbered />;
  return (
    <Card style={styles.card}>
      {help && <HelpBanner help={help} />}
      <View style={styles.details}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {help && stepList}
        <ItemList title={help ? "Possible causes" : "Likely causes"} items={causes} />
        {!help && stepList}
        <View style={styles.list}>
          {articleIds.map((articleId) => (
            <ArticleLink key={articleId} articleId={articleId} />
          ))}
        </View>
      </View>
    </Card>
  );
}

/** A less likely result: its title and first cause, which open into the full card. */
export function ExpandableSymptomCard({ symptom }: { symptom: Symptom }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <SymptomCard symptom={symptom} />;

  const { title, help, causes } = symptom;
  const detail = help
    ? `If so: ${URGENCY_PRESENTATIONS[help.urgency].label.toLowerCase()}`
    : causes[0];
  return (
    <TouchableCard
      label={`${title}, ${detail}`}
      aria-expanded={false}
      onPress={() => setIsExpanded(true)}
      style={styles.row}
    >
      <View style={styles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text
          variant={help ? "secondaryStrong" : "secondary"}
          color={help ? "error" : "textSecondary"}
        >
          {detail}
        </Text>
      </View>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  banner: { gap: spacing.xs, padding: spacing.lg },
  details: { gap: spacing.lg, padding: spacing.lg },
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
});
