import type { ReactElement, ReactNode } from "react";
import { Provider } from "react-redux";
import type { Workspace } from "../../sync/Workspace";
import { WorkspaceContext } from "./contexts";

interface WorkspaceProviderProps {
  workspace: Workspace;
  children: ReactNode;
}

/** Provides one user's store, commands and API client. */
export function WorkspaceProvider({ workspace, children }: WorkspaceProviderProps): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>{children}</Provider>
    </WorkspaceContext>
  );
}
