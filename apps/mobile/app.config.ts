import type { ExpoConfig } from "expo/config";
import englishTexts from "./locales/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "com.meterway.app";
const BRAND_COLOR = "#0f766e";
const LANGUAGES = ["en", "it", "de"];

const {
  GOOGLE_MAPS_ANDROID_API_KEY: androidGoogleMapsApiKey,
  GOOGLE_MAPS_IOS_API_KEY: iosGoogleMapsApiKey,
} = process.env as Record<string, string | undefined>;

const config: ExpoConfig = {
  name: "Meterway",
  slug: "meterway",
  scheme: "meterway",
  version,
  platforms: ["android", "ios"],
  // iPads still rotate, and so do tablets with Android 16 or later.
  orientation: "portrait",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: "automatic",
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./locales/${code}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs but does not declare this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-background-task",
    [
      "expo-camera",
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#edf4f3",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0a1514" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
