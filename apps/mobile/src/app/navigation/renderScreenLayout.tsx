import type { ReactElement, ReactNode } from "react";
import { FocusedStoreProvider } from "../../connected/runtime";

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
