import { LeagueSpartan_400Regular } from "@expo-google-fonts/league-spartan/400Regular";
import { LeagueSpartan_600SemiBold } from "@expo-google-fonts/league-spartan/600SemiBold";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { fontFamilies } from "./tokens";

export const fontAssets = {
  [fontFamilies.regular]: LeagueSpartan_400Regular,
  [fontFamilies.semibold]: LeagueSpartan_600SemiBold,
  [fontFamilies.bold]: LeagueSpartan_700Bold,
  Ionicons: require("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"),
};
