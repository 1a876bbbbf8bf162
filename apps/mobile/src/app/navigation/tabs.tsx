import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import type { IconName } from "../../shared/theme";
import { Icon, TabBar } from "../../shared/ui";
import { renderScreenLayout } from "./renderScreenLayout";

export const TAB_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
  tabBar: (props: BottomTabBarProps): ReactElement => <TabBar {...props} />,
};

export function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
  };
}
