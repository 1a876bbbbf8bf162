import { useEffect } from "react";
import type { ReactElement } from "react";
import { useSessionState, WorkspaceProvider } from "../../connected/runtime";
import { AccountDisabledScreen } from "../../features/auth/screens/AccountDisabledScreen";
import { LaunchScreen } from "../../features/auth/screens/LaunchScreen";
import { SignInScreen } from "../../features/auth/screens/SignInScreen";
import { StoreUnreadableScreen } from "../../features/auth/screens/StoreUnreadableScreen";
import { useServices } from "../../platform/ServicesProvider";
import { WorkspaceNavigator } from "./WorkspaceNavigator";

/** Chooses what the session's state allows the user to see. */
export function RootNavigator(): ReactElement {
  const session = useSessionState();
  const { splashScreen } = useServices();
  const isLoading = session.status === "loading";

  useEffect(() => {
    if (!isLoading) {
      splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  switch (session.status) {
    case "loading":
      return <LaunchScreen />;
    case "signedOut":
      return <SignInScreen sessionEndReason={session.reason} />;
    case "storeUnreadable":
      return <StoreUnreadableScreen />;
    case "disabled":
    case "signedIn":
      return (
        <WorkspaceProvider workspace={session.workspace}>
          {session.status === "disabled" ? <AccountDisabledScreen /> : <WorkspaceNavigator />}
        </WorkspaceProvider>
      );
  }
}
