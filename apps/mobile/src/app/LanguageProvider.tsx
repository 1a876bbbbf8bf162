import { useLayoutEffect, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useLanguage } from "../connected/runtime";
import { createI18n } from "../shared/i18n";

interface LanguageProviderProps {
  children: ReactNode;
}

export function LanguageProvider({ children }: LanguageProviderProps): ReactElement {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
