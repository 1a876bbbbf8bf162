import { NAMESPACES } from "./namespaces";

/** Replaces each text of a resource tree with the sorted names of its placeholders. */
function extractPlaceholders(resource: string | object): object {
  if (typeof resource === "string") {
    return [...new Set(resource.match(/(?<=\{\{\s*)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

describe.each(Object.entries(NAMESPACES))("%s namespace", (_name, locales) => {
  it.each(["it", "de"] as const)("has the same placeholders in %s as in en", (language) => {
    expect(extractPlaceholders(locales[language])).toEqual(extractPlaceholders(locales.en));
  });
});
