import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { resolveLanguage } from "../i18n";
import { createDateFormatters } from "./dateFormatters";
import { createNumberFormatters } from "./numberFormatters";
import { FormattersContext } from "./useFormatters";

interface FormattersProviderProps {
  /** The company's IANA time zone. Before sign-in it is undefined, and the device's applies. */
  timeZone: string | undefined;
  children: ReactNode;
}

export function FormattersProvider({ timeZone, children }: FormattersProviderProps): ReactElement {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  const formatters = useMemo(
    () => ({ ...createDateFormatters(language, timeZone, t), ...createNumberFormatters(language) }),
    [language, timeZone, t],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
