export { createI18n } from "./createI18n";
export {
  DEFAULT_LANGUAGE,
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
  type Language,
} from "./languages";
export type { Namespace } from "./namespaces";
