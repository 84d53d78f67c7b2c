import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import { App } from "@/App";
import { loadDemoProfile } from "./demo/loadDemoProfile";
import { DEMO_PROFILES } from "./demo/profiles";
import { createPreviewServices } from "./previewServices";
import { listenForFontScaleChanges } from "./standIns/fontScale";

listenForFontScaleChanges();

// Hides inactive tabs as a phone does. A browser would otherwise keep painting them.
enableScreens();

const services = createPreviewServices();
const url = new URL(location.href);
const requestedProfile = DEMO_PROFILES[url.searchParams.get("profile") ?? ""];

if (requestedProfile) {
  void loadDemoProfile(services, requestedProfile, url);
} else {
  registerRootComponent(() => <App services={services} />);
}
