import { createContext, useContext } from "react";
import type { DateFormatters } from "./dateFormatters";
import type { NumberFormatters } from "./numberFormatters";

export type Formatters = DateFormatters & NumberFormatters;

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error("useFormatters requires a FormattersProvider ancestor");
  }
  return formatters;
}
