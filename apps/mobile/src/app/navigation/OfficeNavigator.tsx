import type { Role } from "@meterway/domain";
import type { ReactElement } from "react";
import { CrewEditorScreen } from "../../features/admin/screens/CrewEditorScreen";
import { UserEditorScreen } from "../../features/admin/screens/UserEditorScreen";
import { AutoPlanScreen } from "../../features/coordinator/screens/AutoPlanScreen";
import { ConflictLogScreen } from "../../features/coordinator/screens/ConflictLogScreen";
import { ContractDetailScreen } from "../../features/coordinator/screens/ContractDetailScreen";
import { ContractEditorScreen } from "../../features/coordinator/screens/ContractEditorScreen";
import { JobEditorScreen } from "../../features/coordinator/screens/JobEditorScreen";
import { JobImportScreen } from "../../features/coordinator/screens/JobImportScreen";
import { JobOverviewScreen } from "../../features/coordinator/screens/JobOverviewScreen";
import { JobSearchScreen } from "../../features/coordinator/screens/JobSearchScreen";
import { ReportReviewScreen } from "../../features/coordinator/screens/ReportReviewScreen";
import { SiteEditorScreen } from "../../features/coordinator/screens/SiteEditorScreen";
import { SiteHistoryScreen } from "../../features/coordinator/screens/SiteHistoryScreen";
import { WorkdayScreen } from "../../features/coordinator/screens/WorkdayScreen";
import { OfficeTabNavigator } from "./OfficeTabNavigator";
import { renderCommonScreens, Stack, STACK_NAVIGATOR_PROPS } from "./stack";

interface OfficeNavigatorProps {
  role: Role;
}

export function OfficeNavigator({ role }: OfficeNavigatorProps): ReactElement {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="OfficeHome" component={OfficeTabNavigator} />
      <Stack.Screen name="Workday" component={WorkdayScreen} />
      <Stack.Screen name="JobSearch" component={JobSearchScreen} />
      <Stack.Screen name="AutoPlan" component={AutoPlanScreen} />
      <Stack.Screen name="JobOverview" component={JobOverviewScreen} />
      <Stack.Screen name="JobEditor" component={JobEditorScreen} />
      <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
      <Stack.Screen name="SiteHistory" component={SiteHistoryScreen} />
      <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      <Stack.Screen name="ConflictLog" component={ConflictLogScreen} />
      <Stack.Screen name="ContractDetail" component={ContractDetailScreen} />
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="JobImport" component={JobImportScreen} />
      {role === "admin" && (
        <Stack.Group>
          <Stack.Screen name="UserEditor" component={UserEditorScreen} />
          <Stack.Screen name="CrewEditor" component={CrewEditorScreen} />
        </Stack.Group>
      )}
      {renderCommonScreens()}
    </Stack.Navigator>
  );
}
