import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../connected/runtime";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { SyncStatusScreen } from "../../features/settings/screens/SyncStatusScreen";
import { ScanMeterButton } from "../../features/technician/components/day/ScanMeterButton";
import { MyDayScreen } from "../../features/technician/screens/MyDayScreen";
import type { TechnicianTabRoutes } from "../../shared/navigation";
import { TabBar } from "../../shared/ui";
import { selectRejectedCount } from "../../store";
import { buildTabOptions, TAB_NAVIGATOR_PROPS } from "./tabs";

const Tab = createBottomTabNavigator<TechnicianTabRoutes>();

export function TechnicianTabNavigator(): ReactElement {
  const { t } = useTranslation();
  const rejectedCount = useAppSelector(selectRejectedCount);
  const syncOptions = {
    ...buildTabOptions(t("tabs.sync"), "sync"),
    tabBarBadge: rejectedCount > 0 ? rejectedCount : undefined,
  };

  return (
    <Tab.Navigator
      {...TAB_NAVIGATOR_PROPS}
      tabBar={(props) => <TabBar {...props} action={<ScanMeterButton />} />}
    >
      <Tab.Screen
        name="MyDayTab"
        component={MyDayScreen}
        options={buildTabOptions(t("tabs.myDay"), "today")}
      />
      <Tab.Screen name="SyncTab" component={SyncStatusScreen} options={syncOptions} />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={buildTabOptions(t("tabs.settings"), "settings")}
      />
    </Tab.Navigator>
  );
}
