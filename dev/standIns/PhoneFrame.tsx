import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { ControlPanel } from "../ControlPanel";

const PHONE_MAXIMUM_WIDTH = 430;
const CONTROL_PANEL_MINIMUM_WINDOW_WIDTH = 760;
const NOTCHED_PHONE_MINIMUM_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
/** Chromium draws a focus ring inside a text field, and a phone does not. */
const TEXT_FIELD_CSS = "input:not([type=checkbox]), textarea { outline: none; }";

/** A phone-width column with a phone's safe areas. A wide window also gets the control panel. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.window}>
      <style>{TEXT_FIELD_CSS}</style>
      <View style={styles.phone}>
        <SafeAreaInsetsContext
          value={height >= NOTCHED_PHONE_MINIMUM_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS}
        >
          {children}
        </SafeAreaInsetsContext>
      </View>
      {width >= CONTROL_PANEL_MINIMUM_WINDOW_WIDTH && <ControlPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row", justifyContent: "center", backgroundColor: "#e8e3df" },
  phone: { flex: 1, maxWidth: PHONE_MAXIMUM_WIDTH, overflow: "hidden" },
});
