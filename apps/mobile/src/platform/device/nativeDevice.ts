import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { Device } from "./Device";

export const nativeDevice: Device = {
  operatingSystem: Platform.OS === "ios" ? "ios" : "android",
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getTimeMs: () => Date.now(),
  createId: () => randomUUID(),
};
