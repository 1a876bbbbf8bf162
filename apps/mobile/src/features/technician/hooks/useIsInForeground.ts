import { useEffect, useState } from "react";
import { useServices } from "../../../platform/ServicesProvider";

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsInForeground), [lifecycle]);
  return isInForeground;
}
