import type { TaskType } from "@halfmoon/content";
import { type AccuracyTrend, AREA_SCORE_WINDOW, type DateKey } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
// The package's /v2 entry point would add 200 KB of bytecode for charts that the app does not draw.
import { LineChart } from "react-native-chart-kit";
import { Circle } from "react-native-svg";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { fontFamilies, spacing, typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { AREA_PRESENTATIONS } from "../task/areas";
import { describeTrend, formatShortDate } from "./progressText";

const PLOT_HEIGHT = 120;
/** The chart reserves the rest of its height for x-axis labels, which this one does not draw. */
const PLOT_HEIGHT_FRACTION = 0.75;
const AXIS_WIDTH = 30;
const DOT_RADIUS = 5;

interface TrendChartProps<Trend> {
  area: TaskType;
  trend: Trend;
  today: DateKey;
}

/** The chart ends its line one step short of its width, so it is drawn that much wider and clipped. */
function calculateChartWidth(visibleWidth: number, pointCount: number): number {
  const lineWidth = visibleWidth - AXIS_WIDTH - DOT_RADIUS;
  return AXIS_WIDTH + (lineWidth * pointCount) / (pointCount - 1);
}

function TrendLine({ area, trend, today }: TrendChartProps<AccuracyTrend>): ReactNode {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { name, tone } = AREA_PRESENTATIONS[area];
  const scores = trend.points.map(({ score }) => score);
  return (
    <View>
      <View
        testID="trend-chart"
        accessible
        role="img"
        aria-label={describeTrend(name, trend, today)}
        onLayout={onLayout}
        style={styles.chart}
      >
        {size && (
          <LineChart
            data={{ labels: [], datasets: [{ data: scores }] }}
            width={calculateChartWidth(size.width, scores.length)}
            height={PLOT_HEIGHT / PLOT_HEIGHT_FRACTION}
            fromZero
            fromNumber={100}
            segments={2}
            bezier
            transparent
            withVerticalLines={false}
            withDots={false}
            decorator={() => (
              <Circle
                cx={size.width - DOT_RADIUS}
                cy={spacing.sm + PLOT_HEIGHT * (1 - trend.latest.score / 100)}
                r={DOT_RADIUS}
                fill={colors[tone]}
              />
            )}
            yLabelsOffset={spacing.sm}
            style={styles.plot}
            chartConfig={{
              color: () => colors[tone],
              labelColor: () => colors.textSecondary,
              decimalPlaces: 0,
              strokeWidth: 2.5,
              backgroundGradientFrom: colors.surface,
              backgroundGradientTo: colors.surface,
              fillShadowGradientFromOpacity: 0.25,
              fillShadowGradientToOpacity: 0.02,

              propsForBackgroundLines: { stroke: colors.border, strokeDasharray: [] },
              propsForLabels: {
                fontFamily: fontFamilies.regular,
                fontSize: typography.label.fontSize,
                dy: 4,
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
  chart: { height: PLOT_HEIGHT + 2 * spacing.sm, overflow: "hidden", pointerEvents: "none" },
  // The chart reads `paddingRight` as the width of its y-axis, and applies `paddingTop` twice.
  plot: { paddingRight: AXIS_WIDTH, paddingTop: spacing.sm, marginTop: -spacing.sm },
  dates: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: AXIS_WIDTH,
  },
  caption: { marginTop: spacing.sm },
  hint: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
});
