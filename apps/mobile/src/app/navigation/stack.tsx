import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { PhotoViewerScreen } from "../../connected/media/PhotoViewerScreen";
import { PasswordUpdateScreen } from "../../features/settings/screens/PasswordUpdateScreen";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { SyncStatusScreen } from "../../features/settings/screens/SyncStatusScreen";
import type { AppRoutes } from "../../shared/navigation";
import { renderScreenLayout } from "./renderScreenLayout";

export const Stack = createNativeStackNavigator<AppRoutes>();

export const STACK_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
};

/** Not a component, because a navigator accepts only screens and groups as children. */
export function renderCommonScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="PasswordUpdate" component={PasswordUpdateScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: "fade" }}
      />
    </Stack.Group>
  );
}
