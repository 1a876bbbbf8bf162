import { resolveLanguage } from "./languages";

it.each([
  [["it"], "it"],
  [["de-CH"], "de"],
  [["fr", null, "it", "en"], "it"],
  [["fr"], "en"],
  [[], "en"],
])("resolves the device languages %j to %s", (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
