import { sanitizeFileName } from "./sanitizeFileName";

it.each([
  ["Zähler (1).pdf", "Zähler (1).pdf"],
  ["RW/27 #1.csv", "RW_27 _1.csv"],
  ["../../outbox.db", "_._.._outbox.db"],
])("converts %s to %s", (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

it("keeps the extension of a truncated name", () => {
  expect(sanitizeFileName(`${"a".repeat(250)}.pdf`)).toBe(`${"a".repeat(76)}.pdf`);
});
