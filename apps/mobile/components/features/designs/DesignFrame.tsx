import type { Design } from "@halfmoon/content";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getBackdrop } from "@/components/drawing/design/backdrop";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useTheme } from "@/theme/useTheme";
import { DesignPicture } from "./DesignPicture";

/** The scroll offset at which the name under the picture has left a phone's screen. */
const TITLE_SCROLL_OFFSET = 380;

interface DesignFrameProps {
  design: Design;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that opens on the design's picture, with its backdrop continued under the status bar. */
export function DesignFrame({ design, footer, children }: DesignFrameProps): ReactNode {
  const { backgroundColor } = getBackdrop(design, useTheme());
  const { top } = useSafeAreaInsets();
  const [isTitleShown, setIsTitleShown] = useState(false);
  return (
    <Screen
      body="fixed"
      footer={footer}
      header={
        <View style={{ backgroundColor, marginTop: -top, paddingTop: top }}>
          <StackHeader title={isTitleShown ? design.name : undefined} />
        </View>
      }
    >
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsTitleShown(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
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

const styles = StyleSheet.create({ picture: { aspectRatio: 1.3, borderRadius: 0 } });
