import { NavigationContainer } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useAppSelector } from "../../connected/runtime";
import { FormattersProvider } from "../../shared/format";
import { useAppTheme } from "../../shared/theme";
import { ToastProvider } from "../../shared/ui";
import { selectCompany, selectCurrentUser } from "../../store";
import { OfficeNavigator } from "./OfficeNavigator";
import { TechnicianNavigator } from "./TechnicianNavigator";

export function WorkspaceNavigator(): ReactElement {
  const theme = useAppTheme();
  const role = useAppSelector((state) => selectCurrentUser(state).role);
  const timeZone = useAppSelector((state) => selectCompany(state).timeZone);

  return (
    <FormattersProvider timeZone={timeZone}>
      <ToastProvider>
        {/* The key discards the open screens when an admin changes the user's role. */}
        <NavigationContainer key={role} theme={theme.navigation}>
          {role === "technician" ? <TechnicianNavigator /> : <OfficeNavigator role={role} />}
        </NavigationContainer>
      </ToastProvider>
    </FormattersProvider>
  );
}
