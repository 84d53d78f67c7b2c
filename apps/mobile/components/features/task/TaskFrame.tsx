import { type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/components/layout/goBack";
import { StepHeader } from "@/components/layout/StepHeader";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { useTaskRun } from "./TaskRun";

interface TaskFrameProps {
  eyebrow: string;
  title: string;
  prompt?: string;
  /** The scene. It takes the remaining height and never scrolls, so that drags stay its own. */
  children: ReactNode;
  /** Buttons or answers at the thumb. */
  actions?: ReactNode;
  /** A `ResultPanel`. It replaces the heading and the actions, and the scene shrinks above it. */
  result?: ReactNode;
}

export function TaskFrame({
  eyebrow,
  title,
  prompt,
  children,
  actions,
  result,
}: TaskFrameProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const headingRef = useRef<ScrollViewInstance>(null);
  const { position } = useTaskRun();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <StepHeader
        position={position}
        leading={<IconButton icon="close" label="Close" onPress={goBack} />}
      />
      {!result && (
        <ScrollView
          ref={headingRef}
          onContentSizeChange={() => headingRef.current?.flashScrollIndicators()}
          style={styles.heading}
          contentContainerStyle={styles.headingContent}
          bounces={false}
          persistentScrollbar
          tabIndex={0}
        >
          <Text variant="eyebrow" color="accent" maxFontSizeMultiplier={1.2}>
            {eyebrow}
          </Text>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {prompt !== undefined && <Text color="textSecondary">{prompt}</Text>}
        </ScrollView>
      )}
      <View style={styles.scene}>{children}</View>
      {result || (
        <ScrollView
          style={[styles.actions, { marginBottom: insets.bottom }]}
          contentContainerStyle={styles.actionsContent}
          bounces={false}
          persistentScrollbar
        >
          {actions}
        </ScrollView>
      )}
    </View>
  );
}

interface TaskCanvasProps {
  onLayout?: React.ComponentProps<typeof View>["onLayout"];
  children: ReactNode;
}

/** The rounded background of a scene's drawing. */
export function TaskCanvas({ onLayout, children }: TaskCanvasProps): ReactNode {
  return (
    <View testID="task-canvas" onLayout={onLayout} style={useStyles(themedStyles).canvas}>
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  heading: { flexGrow: 0, flexShrink: 0, maxHeight: "30%", marginBottom: spacing.md },
  headingContent: { gap: 2, paddingHorizontal: spacing.lg },
  scene: {
    flex: 1,
    minHeight: 120,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  actions: { flexGrow: 0, maxHeight: "50%" },
  actionsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  canvas: {
    flex: 1,
    borderRadius: radius.canvas,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
}));
