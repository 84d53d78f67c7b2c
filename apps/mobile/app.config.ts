import type { ExpoConfig } from "expo/config";

const LIGHT_BACKGROUND = "#fcfaf8";
const DARK_BACKGROUND = "#161314";
const APPLICATION_ID = "app.halfmoon.trainer";

/** A native debug build loads its JavaScript from Metro, so only that build may use the network. */
const isDebugBuild = process.env.HALFMOON_DEBUG_BUILD === "1";

const config: ExpoConfig = {
  name: "Halfmoon",
  slug: "halfmoon",
  scheme: "halfmoon",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
      ...(isDebugBuild ? [] : ["android.permission.INTERNET"]),
    ],
  },
  plugins: [
    "expo-router",
    "expo-sqlite",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-icon.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Halfmoon uses the camera to take before and after photos of your nails for your diary.",
        photosPermission: "Halfmoon adds only the photos you pick to your diary.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: "#a23f5c",
        enableRemoteNotifications: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
