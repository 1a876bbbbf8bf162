import { hide, preventAutoHideAsync } from "expo-splash-screen";
import type { SplashScreen } from "./SplashScreen";

/** Call it before the first render. */
export function createNativeSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
