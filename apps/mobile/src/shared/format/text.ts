import { normalizeSearchText } from "@meterway/domain";

/** Returns the first letters of the first and last word of `name`. */
export function formatInitials(name: string): string {
  const letters = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? "");
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

/** Joins the non-empty parts of a subtitle: "Reading · 240 m away". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Returns a predicate for text that contains every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
