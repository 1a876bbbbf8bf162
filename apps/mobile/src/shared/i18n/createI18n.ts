import { createInstance, type i18n, type ResourceLanguage } from "i18next";
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "./languages";
import { NAMESPACES } from "./namespaces";

function collectResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, locales]) => [name, locales[language]]),
  );
}

/** Returns an initialized instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: Object.keys(NAMESPACES),
    defaultNS: "common",
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, collectResources(code)])),
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
