import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { loadDemoProfile } from "./demo/loadDemoProfile";
import { DEMO_PROFILES } from "./demo/profiles";
import { createPreviewServices } from "./previewServices";
import { listenForFontScaleChanges } from "./standIns/fontScale";

listenForFontScaleChanges();

const services = createPreviewServices();
const url = new URL(location.href);
const requestedProfile = DEMO_PROFILES[url.searchParams.get("profile") ?? ""];

if (requestedProfile) {
  void loadDemoProfile(services, requestedProfile, url);
} else {
  registerRootComponent(() => <App services={services} />);
}
