import { type ReactNode, type RefObject, useEffect } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { spacing } from "@/theme/tokens";

interface EditorFrameProps {
  header: ReactNode;
  footer: ReactNode;
  scrollRef: RefObject<ScrollViewInstance | null>;
  /** The note must come last. */
  children: ReactNode;
}

/** Keeps the footer above the keyboard, and the last field above the footer. */
export function EditorFrame({ header, footer, scrollRef, children }: EditorFrameProps): ReactNode {
  const insets = useSafeAreaInsets();

  // iOS shrinks the layout before it reports the keyboard as visible, and Android afterwards.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  function revealLastField(): void {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd();
  }

  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      <Screen body="fixed" header={header} footer={footer}>
        <ScrollView
          ref={scrollRef}
          onLayout={revealLastField}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[screenStyles.content, styles.content]}
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
