import type { Design } from "@halfmoon/content";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getBackdrop } from "@/components/drawing/design/backdrop";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useTheme } from "@/theme/useTheme";
import { DesignPicture } from "./DesignPicture";

/** The scroll offset at which the nails reach the Back button, and the header turns opaque. */
const HEADER_SCROLL_OFFSET = 40;

interface DesignFrameProps {
  design: Design;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that opens on the design's picture, with its backdrop continued under the status bar. */
export function DesignFrame({ design, footer, children }: DesignFrameProps): ReactNode {
  const { backgroundColor } = getBackdrop(design, useTheme());
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen
      body="fixed"
      footer={footer}
      header={
        <View style={[styles.statusBar, { backgroundColor, height: top + 1, marginTop: -top }]} />
      }
    >
      <View style={[styles.header, isScrolled && { backgroundColor }]}>
        <StackHeader title={isScrolled ? design.name : undefined} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)
        }
      >
        <DesignPicture
          design={design}
          label={`${design.name} on three nails`}
          style={styles.picture}
        />
        <View style={screenStyles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam at a fractional inset.
  statusBar: { marginBottom: -1 },
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  picture: { aspectRatio: 1.22, borderRadius: 0 },
});
