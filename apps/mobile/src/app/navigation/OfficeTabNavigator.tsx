import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../connected/runtime";
import { TeamScreen } from "../../features/admin/screens/TeamScreen";
import { ContractsScreen } from "../../features/coordinator/screens/ContractsScreen";
import { MapScreen } from "../../features/coordinator/screens/MapScreen";
import { PlanningScreen } from "../../features/coordinator/screens/PlanningScreen";
import { ReviewListScreen } from "../../features/coordinator/screens/ReviewListScreen";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import type { OfficeTabRoutes } from "../../shared/navigation";
import { selectCurrentUser } from "../../store";
import { buildTabOptions, TAB_NAVIGATOR_PROPS } from "./tabs";

const Tab = createBottomTabNavigator<OfficeTabRoutes>();

/** An admin's Team tab replaces Settings, which then opens from the Team header. */
export function OfficeTabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAppSelector((state) => selectCurrentUser(state).role === "admin");

  return (
    <Tab.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tab.Screen
        name="PlanningTab"
        component={PlanningScreen}
        options={buildTabOptions(t("tabs.planning"), "calendar-month")}
      />
      <Tab.Screen
        name="MapTab"
        component={MapScreen}
        options={{ ...buildTabOptions(t("tabs.map"), "map"), tabBarStyle: styles.overMap }}
      />
      <Tab.Screen
        name="ReviewTab"
        component={ReviewListScreen}
        options={buildTabOptions(t("tabs.review"), "fact-check")}
      />
      <Tab.Screen
        name="ContractsTab"
        component={ContractsScreen}
        options={buildTabOptions(t("tabs.contracts"), "work")}
      />
      {isAdmin ? (
        <Tab.Screen
          name="TeamTab"
          component={TeamScreen}
          options={buildTabOptions(t("tabs.team"), "groups")}
        />
      ) : (
        <Tab.Screen
          name="SettingsTab"
          component={SettingsScreen}
          options={buildTabOptions(t("tabs.settings"), "settings")}
        />
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  overMap: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: "transparent" },
});
