import { AppState } from "react-native";
import type { AppLifecycle } from "./AppLifecycle";

export const nativeLifecycle: AppLifecycle = {
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports "inactive" while a system dialog covers the app.
      if (state !== "inactive") {
        onChange(state === "active");
      }
    });
    return () => subscription.remove();
  },
};
