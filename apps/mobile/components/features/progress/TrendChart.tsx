import type { TaskType } from "@halfmoon/content";
import { type AccuracyTrend, AREA_SCORE_WINDOW, type DateKey } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { Circle } from "react-native-svg";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { fontFamilies, spacing, typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { AREA_PRESENTATIONS } from "../task/areas";
import { describeTrend, formatShortDate } from "./progressText";

const CHART_HEIGHT = 160;

interface TrendChartProps<Trend> {
  area: TaskType;
  trend: Trend;
  today: DateKey;
}

function TrendLine({ area, trend, today }: TrendChartProps<AccuracyTrend>): ReactNode {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { name, tone } = AREA_PRESENTATIONS[area];
  const lastIndex = trend.points.length - 1;
  return (
    <View>
      <View testID="trend-chart" onLayout={onLayout} style={styles.chart}>
        {size && (
          <LineChart
            accessibilityLabel={describeTrend(name, trend, today)}
            data={trend.points}
            xKey="date"
            yKey="score"
            yDomain={[0, 100]}
            width={size.width}
            height={CHART_HEIGHT}
            curve="monotone"
            area
            labelStrategy="hide"
            legend={false}
            showHorizontalGridLines
            renderDot={({ x, y, color, dataIndex }) =>
              dataIndex === lastIndex && <Circle cx={x} cy={y} r={5} fill={color} />
            }
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              axis: colors.border,
              text: colors.textPrimary,
              mutedText: colors.textSecondary,
              series: [colors[tone]],
              typography: {
                fontFamily: fontFamilies.regular,
                axisLabelSize: typography.label.fontSize,
              },
            }}
          />
        )}
      </View>
      <View aria-hidden style={styles.dates}>
        <Text variant="label" color="textSecondary">
          {formatShortDate(trend.first.date, today)}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatShortDate(trend.latest.date, today)}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary" style={styles.caption}>
        {`The average of your last ${AREA_SCORE_WINDOW} answers, on each day that you practiced.`}
      </Text>
    </View>
  );
}

/** The area's accuracy on a 0–100 axis. A line needs two points, so with fewer it shows a hint. */
export function TrendChart({
  area,
  trend,
  today,
}: TrendChartProps<AccuracyTrend | null>): ReactNode {
  if (trend && trend.points.length > 1)
    return <TrendLine area={area} trend={trend} today={today} />;
  return (
    <View style={styles.hint}>
      <Icon name="analytics-outline" size={32} color={AREA_PRESENTATIONS[area].tone} />
      <Text variant="bodyStrong" align="center">
        {trend ? `${trend.latest.score}% on your first day` : "No answers here yet"}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {trend ? "Practice on one more day to see your trend." : "Try a task to see your accuracy."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the chart's built-in padding.
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  dates: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: spacing.xl + spacing.xs,
  },
  caption: { marginTop: spacing.sm },
  hint: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
});
