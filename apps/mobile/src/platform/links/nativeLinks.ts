import { Linking } from "react-native";
import type { Links } from "./Links";

export const nativeLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
