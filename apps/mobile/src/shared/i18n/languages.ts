export const LANGUAGES = ["en", "it", "de"] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  it: "Italiano",
  de: "Deutsch",
};

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language of `languageCodes`, such as `it` or `de-CH`. */
export function resolveLanguage(languageCodes: readonly (string | null)[]): Language {
  return (
    languageCodes.map((code) => code?.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ??
    DEFAULT_LANGUAGE
  );
}
