import type { Job } from "../records/job";
import type { Site } from "../records/site";

type SearchableJob = Pick<Job, "clientReference">;
export type SearchableSite = Pick<Site, "address" | "meterSerial" | "supplyPointId">;

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SEPARATOR_PATTERN = /[\s.'’/_–-]+/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l" };

/** Removes case and accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(/[ßæœøł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Also removes spaces and punctuation, so that "WM-12 34" equals "wm1234". */
export function compactText(text: string): string {
  return normalizeSearchText(text).replace(SEPARATOR_PATTERN, "");
}

/** Records are immutable, so each one is normalized once instead of on every keystroke. */
function memoizeSearchText<Value extends object>(
  listFields: (value: Value) => (string | null)[],
): (value: Value) => string {
  const cache = new WeakMap<Value, string>();
  return (value) => {
    let text = cache.get(value);
    if (text === undefined) {
      text = compactText(listFields(value).join(","));
      cache.set(value, text);
    }
    return text;
  };
}

const getJobText = memoizeSearchText((job: SearchableJob) => [job.clientReference]);
const getSiteText = memoizeSearchText((site: SearchableSite) => [
  site.address,
  site.meterSerial,
  site.supplyPointId,
]);

function parseTerms(query: string): string[] {
  return query
    .split(/[\s,]+/)
    .map(compactText)
    .filter(Boolean);
}

/** Matches a site if each word of `query` occurs in its address, serial or supply point id. */
export function createSiteMatcher(query: string): (site: SearchableSite) => boolean {
  const terms = parseTerms(query);
  return (site) => terms.every((term) => getSiteText(site).includes(term));
}

/** Like `createSiteMatcher`, and also searches the job's client reference. */
export function createJobMatcher(
  query: string,
): (job: SearchableJob, site: SearchableSite) => boolean {
  const terms = parseTerms(query);
  return (job, site) =>
    terms.every((term) => getSiteText(site).includes(term) || getJobText(job).includes(term));
}
