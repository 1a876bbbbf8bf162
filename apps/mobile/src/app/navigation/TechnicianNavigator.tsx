import type { ReactElement } from "react";
import { ClosedReportScreen } from "../../features/technician/screens/ClosedReportScreen";
import { DayMapScreen } from "../../features/technician/screens/DayMapScreen";
import { DaySearchScreen } from "../../features/technician/screens/DaySearchScreen";
import { JobDetailScreen } from "../../features/technician/screens/JobDetailScreen";
import { MeterFinderScreen } from "../../features/technician/screens/MeterFinderScreen";
import { PhotoCaptureScreen } from "../../features/technician/screens/PhotoCaptureScreen";
import { ReportEditorScreen } from "../../features/technician/screens/ReportEditorScreen";
import { ScannerScreen } from "../../features/technician/screens/ScannerScreen";
import { renderCommonScreens, Stack, STACK_NAVIGATOR_PROPS } from "./stack";
import { TechnicianTabNavigator } from "./TechnicianTabNavigator";

export function TechnicianNavigator(): ReactElement {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="TechnicianHome" component={TechnicianTabNavigator} />
      <Stack.Screen name="DayMap" component={DayMapScreen} />
      <Stack.Screen name="DaySearch" component={DaySearchScreen} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
      <Stack.Screen name="ClosedReport" component={ClosedReportScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="MeterFinder" component={MeterFinderScreen} />
      <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
      {renderCommonScreens()}
    </Stack.Navigator>
  );
}
