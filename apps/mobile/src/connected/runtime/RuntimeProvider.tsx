import { useEffect } from "react";
import type { ReactElement, ReactNode } from "react";
import type { AppRuntime } from "../../sync/createAppRuntime";
import { RuntimeContext } from "./contexts";

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Provides the runtime, and runs its socket and automatic syncs while mounted. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  useEffect(() => runtime.startTriggers(), [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
