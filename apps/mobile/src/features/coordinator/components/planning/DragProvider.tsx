import { useEffect, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { useServices } from "../../../../platform/ServicesProvider";
import { DragController } from "../../hooks/planning/DragController";
import { DragContext } from "../../hooks/planning/useDrag";

interface DragProviderProps {
  children: ReactNode;
}

/** Encloses a `DragArea` and all of its drop targets, which may lie outside that area. */
export function DragProvider({ children }: DragProviderProps): ReactElement {
  const { haptics } = useServices();
  const [controller] = useState(() => new DragController(haptics));
  useEffect(() => () => controller.resetDrag(), [controller]);
  return <DragContext value={controller}>{children}</DragContext>;
}
