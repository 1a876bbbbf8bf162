import { createContext } from "react";
import type { AppRuntime } from "../../sync/createAppRuntime";
import type { Workspace } from "../../sync/Workspace";

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
