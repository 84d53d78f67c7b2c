import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { loadRequestedProfile } from "./demo/loadRequestedProfile";
import { createPreviewServices } from "./previewServices";

const services = createPreviewServices();

void loadRequestedProfile(services).then(() => {
  registerRootComponent(() => <App services={services} />);
});
