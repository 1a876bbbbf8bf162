import { createI18n, type Language } from "../i18n";
import { createDateFormatters } from "./dateFormatters";
import { createNumberFormatters } from "./numberFormatters";
import { createSearchMatcher, formatInitials } from "./text";

function buildDateFormatters(language: Language) {
  return createDateFormatters(language, "Europe/Rome", createI18n(language).t);
}

describe("dates", () => {
  it.each([
    ["en", "Friday 8 January"],
    ["it", "venerdì 8 gennaio"],
    ["de", "Freitag, 8.\u00a0Januar"],
  ] as const)("formats a calendar date in %s", (language, expected) => {
    expect(buildDateFormatters(language).formatDate("2027-01-08", "weekdayDayMonth")).toBe(
      expected,
    );
  });

  it("formats an instant in the company's time zone", () => {
    expect(buildDateFormatters("en").formatTimestamp("2027-01-03T23:30:00Z")).toBe(
      "4 Jan 2027, 0:30",
    );
  });

  it.each([
    [-3, "just now"],
    [4, "4 min ago"],
    [60, "1 h ago"],
    [1440, "1 day ago"],
    [4400, "3 days ago"],
  ])("formats an age of %d minutes as %s", (minuteCount, expected) => {
    expect(buildDateFormatters("en").formatAge(0, minuteCount * 60_000)).toBe(expected);
  });
});

describe("numbers", () => {
  it("groups the digits of a count", () => {
    expect(createNumberFormatters("en").formatCount(4986)).toBe("4,986");
  });

  it("formats a reading with the locale's decimal mark and no grouping", () => {
    expect(createNumberFormatters("de").formatReading(15042.125, "m³")).toBe("15042,125 m³");
  });

  it.each([
    [240.4, "240 m"],
    [999.7, "1 km"],
    [1240, "1.2 km"],
  ])("formats %d metres as %s", (distanceM, expected) => {
    expect(createNumberFormatters("en").formatDistance(distanceM)).toBe(expected);
  });

  it.each([
    [10, "1 kB"],
    [217_088, "212 kB"],
    [10_485_760, "10 MB"],
  ])("formats %d bytes as %s", (byteCount, expected) => {
    expect(createNumberFormatters("en").formatByteSize(byteCount)).toBe(expected);
  });
});

describe("text", () => {
  it.each([
    ["Ana Ruiz", "AR"],
    [" élodie van der Berg ", "ÉB"],
    ["Cher", "C"],
    ["", ""],
  ])("formats the initials of %j as %j", (name, expected) => {
    expect(formatInitials(name)).toBe(expected);
  });

  it.each([
    ["", true],
    ["12 MUHLEN", true],
    ["strasse ", true],
    ["mühlen 13", false],
  ])("matches the query %j against an address: %s", (query, expected) => {
    expect(createSearchMatcher(query)("Mühlenstraße 12")).toBe(expected);
  });
});
