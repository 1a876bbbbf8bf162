import { useContext, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import type { ApiClient } from "../../shared/api";
import type { Language } from "../../shared/i18n/languages";
import type { AppStore, RootState } from "../../store/reduxStore";
import type { AppRuntime } from "../../sync/createAppRuntime";
import type { SessionState } from "../../sync/session/SessionState";
import type { Workspace, WorkspaceCommands } from "../../sync/Workspace";
import { RuntimeContext, WorkspaceContext } from "./contexts";

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error("useRuntime requires a RuntimeProvider");
  }
  return runtime;
}

export function useSessionState(): SessionState {
  const { subscribe, getSessionState } = useRuntime();
  return useSyncExternalStore(subscribe, getSessionState);
}

export function useLanguage(): Language {
  const { subscribe, getLanguage } = useRuntime();
  return useSyncExternalStore(subscribe, getLanguage);
}

function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error("useAppStore, useCommands and useApiClient require a WorkspaceProvider");
  }
  return workspace;
}

/** For reading the state in an event handler without subscribing to it. */
export function useAppStore(): AppStore {
  return useWorkspace().store;
}

/** The object and its functions are stable for the whole session. */
export function useCommands(): WorkspaceCommands {
  return useWorkspace().commands;
}

export function useApiClient(): ApiClient {
  return useWorkspace().api;
}
